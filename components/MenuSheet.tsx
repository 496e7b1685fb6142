import IconTile, { type IconTileProps } from './IconTile';
import Row from './Row';
import RowGroup from './RowGroup';
import Sheet, { type SheetProps } from './Sheet';
import type { Action } from './TextButton';

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  items: (Action & IconTileProps & { detail?: string })[];
}

/** Choosing an item leaves the sheet open: each says for itself when it is finished with it. */
export default function MenuSheet({ items, ...sheet }: MenuSheetProps) {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {items.map(({ label, detail, glyph, tint, onPress }) => (
          <Row
            key={label}
            title={label}
            detail={detail}
            leading={<IconTile glyph={glyph} tint={tint} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
