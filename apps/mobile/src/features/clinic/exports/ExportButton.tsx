import type { ReactElement } from 'react';
import { Button, messageOf, Notice, type ButtonProps } from '@/components/ui';
import { useDownload } from '@/state';

interface ExportButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  path: string;
  fileName: string;
}

/** Fetches a file from the server and saves or shares it. A failure is explained above the button. */
export function ExportButton({ path, fileName, ...button }: ExportButtonProps): ReactElement {
  const { download, busy, error } = useDownload();
  return (
    <>
      {error && <Notice tone="error" title="The file was not made" message={messageOf(error)} />}
      <Button
        {...button}
        icon="download-outline"
        busy={busy}
        onPress={() => void download(path, fileName).catch(() => undefined)}
      />
    </>
  );
}
