import type { Encounter } from '@dermomap/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Button, Card, Dialog, Inline, Text, Toggle, useToast } from '@/components/ui';
import { useApi, useCan } from '@/state';
import { ExportFailure } from './ExportButton';
import { useExport, useFileExport } from './useExport';

/** A whole visit, as text for another record system or as a PDF for a referral. */
export function VisitExport({ encounter }: { encounter: Encounter }): ReactElement | null {
  const { id, patient_id: patientId } = encounter;
  const api = useApi();
  const toast = useToast();
  const [scores, setScores] = useState(true);
  const [uncopied, setUncopied] = useState<string>();
  const note = useExport(patientId, () =>
    api.get<{ text: string }>(`/encounters/${id}/text?scores=${scores}`),
  );
  const pdf = useFileExport({
    patientId,
    path: `/encounters/${id}/visit.pdf?scores=${scores}`,
    fileName: 'visit.pdf',
  });
  if (!useCan('export')) return null;

  // Safari lets a page copy only straight after a press, so there the text waits for another.
  async function copy(text: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    setUncopied(copied ? undefined : text);
    if (copied) toast('Visit copied');
  }

  return (
    <Card overline="Export this visit">
      <Toggle flush label="With scores" value={scores} onChange={setScores} />
      <ExportFailure error={note.error ?? pdf.error} />
      <Inline wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon="copy-outline"
          label="Copy as text"
          busy={note.busy}
          onPress={() => note.run(({ text }) => void copy(text))}
        />
        <Button
          compact
          variant="secondary"
          icon="download-outline"
          label="Save as PDF"
          busy={pdf.busy}
          onPress={() => pdf.run()}
        />
      </Inline>
      {uncopied && (
        <Dialog
          title="The visit as text"
          onClose={() => setUncopied(undefined)}
          actions={<Button label="Copy" onPress={() => void copy(uncopied)} />}
        >
          <Text selectable>{uncopied}</Text>
        </Dialog>
      )}
    </Card>
  );
}
