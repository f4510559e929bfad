import { isolated, type Encounter } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Text, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { ChoosePatient, TO_PATIENT } from './ChoosePatient';
import { RefileDialog } from './RefileDialog';

export function RefileDraft({
  encounter,
  onClose,
}: {
  encounter: Encounter;
  onClose: () => void;
}): ReactElement {
  const toast = useToast();
  return (
    <ChoosePatient from={encounter} onClose={onClose}>
      {({ theirs: { patient }, heading }) => (
        <RefileDialog
          title={TO_PATIENT}
          action="Move draft"
          writes={[{ kind: 'encounter.refile', id: encounter.id, body: { patient_id: patient.id } }]}
          onMoved={() => {
            router.replace(routes.encounter(patient.id, encounter.id));
            toast(`Moved to ${isolated(patient.display_name)}`);
          }}
          onClose={onClose}
        >
          {heading}
          <Text>
            The whole draft moves, with its photos, close-ups, density, scores and notes. Its close-ups get
            new sites with the same labels.
          </Text>
        </RefileDialog>
      )}
    </ChoosePatient>
  );
}
