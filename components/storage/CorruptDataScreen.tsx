import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDataRecovery } from '@/hooks/useDataRecovery';
import { useExportFile } from '@/hooks/useExportFile';
import { useStoreState } from '@/hooks/useStoreState';

import { BackupTripRow } from './BackupTripRow';
import { LossNotice } from './LossNotice';
import { NoDataScreen } from './NoDataScreen';

export function CorruptDataScreen({ damagedText, isRoot }: { damagedText: string; isRoot?: boolean }) {
  const { reopenStore } = useStoreState();
  const exportFile = useExportFile();
  const { recovery, hasWriteFailed, recoverData, resetData } = useDataRecovery(damagedText);
  const [dialog, setDialog] = useState<'recover' | 'reset' | null>(null);
  const closeDialog = () => setDialog(null);

  function confirmDialog(runAction: () => void) {
    closeDialog();
    runAction();
  }

  const recoverButton = hasWriteFailed ? (
    <Button label={t`Recover without a copy`} onPress={() => setDialog('recover')} />
  ) : (
    <Button label={t`Recover my data`} onPress={recoverData} />
  );

  return (
    <NoDataScreen isRoot={isRoot}>
      <Column gap="xs">
        <Heading variant="title">{t`Your saved data is damaged`}</Heading>
        <AppText isMuted>
          {recovery
            ? t`Tabifare can recover the parts that are intact. The Survival kit and the Card checker still work.`
            : t`Tabifare cannot read any of your trips. Export the data to keep what is left of them, then reset to start again. The Survival kit and the Card checker still work.`}
        </AppText>
      </Column>
      {hasWriteFailed && (
        <Notice
          tone="negative"
          title={t`Nothing was changed`}
          message={t`A copy could not be kept, as storage may be full. Export the damaged data first.`}
        />
      )}
      {recovery && <LossNotice losses={recovery.losses} />}
      {recovery && recoverButton}
      {recovery && recovery.trips.length > 0 && (
        <Section title={t`Trips that can be recovered`}>
          <ListCard>
            {recovery.trips.map((trip, index) => (
              <BackupTripRow key={index} trip={trip} />
            ))}
          </ListCard>
        </Section>
      )}
      <Column gap="sm">
        <Button
          variant={recovery ? 'secondary' : 'primary'}
          label={t`Export the damaged data`}
          onPress={() => exportFile('damaged-data', damagedText)}
        />
        <Button variant="secondary" label={t`Retry`} onPress={reopenStore} />
        <Button
          variant="danger"
          label={hasWriteFailed ? t`Reset without a copy` : t`Reset my data`}
          onPress={() => setDialog('reset')}
        />
      </Column>
      {dialog === 'recover' && (
        <ConfirmDialog
          title={t`Recover without a copy?`}
          message={t`The parts that cannot be read will be deleted for good.`}
          confirmLabel={t`Recover`}
          onConfirm={() => confirmDialog(recoverData)}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'reset' && (
        <ConfirmDialog
          title={t`Reset your data?`}
          message={
            hasWriteFailed
              ? t`You will start with no trips, stars or settings. The damaged data will be deleted for good.`
              : t`You will start with no trips, stars or settings. A copy of the damaged data stays in Settings.`
          }
          confirmLabel={t`Reset`}
          onConfirm={() => confirmDialog(resetData)}
          onCancel={closeDialog}
        />
      )}
    </NoDataScreen>
  );
}
