import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import Figures from '../../components/Figures';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Sheet, { type Closable } from '../../components/Sheet';
import type { Backup } from '../../core/backup/backupFile';
import { formatDate } from '../../core/format/clock';
import { listOf } from '../../core/format/words';
import { HOUR } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { useRestore } from '../../hooks/useRestore';

interface RestoreSheetProps extends Closable {
  backup: Backup;
}

export default function RestoreSheet({ backup, onClose }: RestoreSheetProps) {
  const { losses, merge, replaceAll } = useRestore(backup);
  const [isAsking, setAsking] = useState(false);
  const now = useNow(HOUR);
  const { meals, exportedAt } = backup;

  function finish(restore: () => void) {
    onClose();
    restore();
  }

  if (isAsking) {
    return (
      <ConfirmSheet
        isDestructive
        title="Replace everything?"
        message={losses}
        confirm={{ label: 'Replace all', onPress: replaceAll }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Restore this backup?" onClose={onClose}>
      <View className="gap-2 rounded-card bg-accent-tint p-4">
        <Figures
          figures={{
            Plans: String(meals.length),
            Dishes: String(
              meals.reduce((sum, meal) => sum + meal.dishes.length, 0),
            ),
            Made: formatDate(Date.parse(exportedAt), now),
          }}
        />
        <AppText variant="small">
          {listOf(meals.map(meal => meal.plan.name)) ||
            'It holds only settings.'}
        </AppText>
      </View>
      <RowGroup>
        <Row
          title="Merge"
          detail="Adds it to what is here. Where both have something, the newer wins."
          onPress={() => finish(merge)}
        />
        <Row
          title="Replace all"
          tone="danger"
          detail="Deletes every plan and setting here, and keeps only the backup's."
          onPress={() => (losses ? setAsking(true) : finish(replaceAll))}
        />
      </RowGroup>
    </Sheet>
  );
}
