import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderDown from 'lucide-react-native/icons/folder-down';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type JSX } from 'react';
import { Card, Divider, MenuModal, ThemedIcon } from '../../components';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSettings } from '../../redux';
import {
  formatLastBackup,
  formatRecordCounts,
} from '../../services/backup/backup-message-service';
import type { Register } from '../../types/entities';
import FailureModal from './FailureModal';
import RestoreModal from './RestoreModal';
import SettingsRow from './SettingsRow';
import { useBackup } from './useBackup';
import { useStoreRestore } from './useStoreRestore';

interface BackupCardProps {
  register: Register;
}

export default function BackupCard({ register }: BackupCardProps): JSX.Element {
  const today = useCurrentDate();
  const { lastBackupAt } = useStoreSelector(selectSettings);
  const backup = useBackup(register);
  const restore = useStoreRestore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const isRestoring = restore.busyLabel !== null;
  // An empty backup could overwrite a full one that has the same file name.
  const isEmpty = register.classes.length === 0;
  const backupStatus = isEmpty
    ? 'No classes to back up'
    : formatLastBackup(lastBackupAt, today);

  return (
    <Card>
      <SettingsRow
        icon={<ThemedIcon icon={HardDriveDownload} color="successText" />}
        title="Back up data"
        caption={backup.isBusy ? 'Preparing backup…' : backupStatus}
        isBusy={backup.isBusy}
        isDisabled={isEmpty || isRestoring}
        onPress={() => setIsMenuOpen(true)}
      />
      <Divider />
      <SettingsRow
        icon={<ThemedIcon icon={ArchiveRestore} color="successText" />}
        title="Restore data"
        caption={restore.busyLabel ?? 'Replace everything from a backup file'}
        isBusy={isRestoring}
        isDisabled={backup.isBusy}
        onPress={restore.pickBackup}
      />
      {isMenuOpen && (
        <MenuModal
          title="Back up data"
          subtitle={formatRecordCounts(register)}
          items={[
            {
              icon: FolderDown,
              label: 'Save to a file',
              onSelect: backup.saveBackup,
            },
            { icon: Share2, label: 'Share', onSelect: backup.shareBackup },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {backup.failure && (
        <FailureModal failure={backup.failure} onClose={backup.clearFailure} />
      )}
      <RestoreModal restore={restore} />
    </Card>
  );
}
