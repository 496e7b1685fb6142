import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import Working from '../../components/Working';
import { UNREADABLE_BACKUP } from '../../core/backup/readBackup';
import { useBackup } from '../../hooks/useBackup';
import RestoreSheet from './RestoreSheet';
import SyncRow from './SyncRow';

export default function DataSettings() {
  const { isBusy, picked, backUp, pickFile, forgetFile } = useBackup();
  return (
    <Section title="Your plans">
      <RowGroup>
        <SyncRow />
        <Row
          title="Backup"
          detail="Save every plan and setting to a file"
          leading={<IconTile glyph={Upload} tint="good" />}
          onPress={backUp}
        />
        <Row
          title="Restore"
          detail="Bring them back, on this phone or another"
          leading={<IconTile glyph={Download} tint="accent" />}
          onPress={pickFile}
        />
        {isBusy && <Working label="Working…" />}
      </RowGroup>
      {picked?.backup && (
        <RestoreSheet backup={picked.backup} onClose={forgetFile} />
      )}
      {picked?.cause && (
        <Sheet
          title={UNREADABLE_BACKUP}
          onClose={forgetFile}
          footer={<Button label="OK" onPress={forgetFile} />}
        >
          <AppText>{picked.cause}</AppText>
          <AppText tone="muted">Nothing has been changed.</AppText>
        </Sheet>
      )}
    </Section>
  );
}
