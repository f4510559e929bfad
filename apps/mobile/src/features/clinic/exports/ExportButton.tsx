import type { ReactElement } from 'react';
import { Button, messageOf, Notice, type ButtonProps } from '@/components/ui';
import { useCan } from '@/state';
import { useFileExport, type FileRequest } from './useExport';

interface ExportButtonProps
  extends FileRequest, Pick<ButtonProps, 'label' | 'variant' | 'disabled' | 'compact'> {
  onSaved?(): void;
}

export function ExportFailure({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="error" title="Not exported" message={messageOf(error)} />;
}

/** Fetches a file from the server and saves or shares it. Only those who may export see it. */
export function ExportButton({
  patientId,
  path,
  body,
  fileName,
  onSaved,
  ...look
}: ExportButtonProps): ReactElement | null {
  const { run, busy, error } = useFileExport({ patientId, path, body, fileName });
  if (!useCan('export')) return null;
  return (
    <>
      <ExportFailure error={error} />
      <Button {...look} icon="download-outline" busy={busy} onPress={() => run(onSaved)} />
    </>
  );
}

export function SavePhotoButton({ photo }: { photo: { id: string; patient_id: string } }): ReactElement {
  const path = `/photos/${photo.id}/photo.jpg`;
  return (
    <ExportButton
      variant="secondary"
      label="Save photo"
      patientId={photo.patient_id}
      path={path}
      fileName="photo.jpg"
    />
  );
}

interface SaveComparisonButtonProps {
  patientId: string;
  photoIds: readonly string[];
  asTaken: boolean;
}

export function SaveComparisonButton({
  patientId,
  photoIds,
  asTaken,
}: SaveComparisonButtonProps): ReactElement {
  return (
    <ExportButton
      compact
      variant="secondary"
      label="Save as image"
      disabled={photoIds.length < 2}
      patientId={patientId}
      path={`/patients/${patientId}/comparison.jpg?photo_ids=${photoIds.join(',')}&as_taken=${asTaken}`}
      fileName="comparison.jpg"
    />
  );
}
