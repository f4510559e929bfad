import { countOf } from '@dermomap/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { FullScreen, Picture, ZoomFrame, ZoomLayer } from '@/components/photo';
import { ShowMore, Stack } from '@/components/ui';
import { size, space } from '@/constants';
import { ExportButton } from './ExportButton';
import type { FileRequest } from './useExport';

/** Between Letter and A4. A page is fitted whole into its frame. */
const PAGE = { width: 600, height: 812 };
/** A decoded page takes 8 MB. */
const PAGES_AT_ONCE = 8;

interface ReportPagesProps {
  /** JPEGs, in Base64. */
  pages: string[];
  file: FileRequest;
  onSaved(): void;
  onClose(): void;
}

export function ReportPages({ pages, file, onSaved, onClose }: ReportPagesProps): ReactElement {
  const column = { width: '100%', maxWidth: size.readingWidth, alignSelf: 'center' } as const;
  return (
    <FullScreen title="Preview" subtitle={countOf(pages.length, 'page')} onClose={onClose}>
      <ScrollView contentContainerStyle={[column, { gap: space.md }]}>
        <ShowMore items={pages} first={PAGES_AT_ONCE}>
          {(shown) =>
            shown.map((page, index) => (
              <ZoomFrame
                key={index}
                label={`Page ${index + 1}`}
                pixels={PAGE}
                style={{ aspectRatio: PAGE.width / PAGE.height }}
              >
                <ZoomLayer>
                  <Picture sharp uri={`data:image/jpeg;base64,${page}`} label={`Page ${index + 1}`} />
                </ZoomLayer>
              </ZoomFrame>
            ))
          }
        </ShowMore>
      </ScrollView>
      <Stack style={column}>
        <ExportButton label="Save PDF" {...file} onSaved={onSaved} />
      </Stack>
    </FullScreen>
  );
}
