import { useState } from 'react';
import FormSheet from '../../components/FormSheet';
import type { Closable } from '../../components/Sheet';
import TextField from '../../components/TextField';
import { fieldErrors } from '../../core/records/fields';
import { shoppingItemSchema } from '../../core/records/shoppingItem';
import { reworded } from '../../core/shopping/editList';
import type { ShoppingLine } from '../../core/shopping/shoppingList';
import { useShoppingEdits } from '../../hooks/useShoppingEdits';

interface ItemSheetProps extends Closable {
  line: ShoppingLine;
}

export default function ItemSheet({ line, onClose }: ItemSheetProps) {
  const { save, remove } = useShoppingEdits();
  const [text, setText] = useState(line.text);
  const [quantity, setQuantity] = useState(line.quantity);
  const item = reworded(line, { text, quantity });
  const isNew = line.text === '';

  return (
    <FormSheet
      title={isNew ? 'Add item' : 'Edit item'}
      errors={fieldErrors(shoppingItemSchema, item)}
      hasTypedText={text !== line.text || quantity !== line.quantity}
      save={{ label: 'Save item', onPress: () => save(item) }}
      other={!isNew && { label: 'Remove', onPress: () => remove(line) }}
      onClose={onClose}
    >
      {(errors, submit) => (
        <>
          <TextField
            label="Item"
            autoFocus={isNew}
            placeholder={line.gathered?.text ?? 'Crackers'}
            value={text}
            error={errors.text}
            onChangeText={setText}
            onSubmitEditing={submit}
          />
          <TextField
            label="Quantity"
            placeholder={line.gathered?.quantity ?? '1 box'}
            hint={
              line.gathered
                ? `The dishes need ${line.gathered.quantity}. Clear it to go back to that.`
                : undefined
            }
            value={quantity}
            error={errors.quantity}
            onChangeText={setQuantity}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormSheet>
  );
}
