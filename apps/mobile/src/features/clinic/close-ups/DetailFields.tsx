import { closeUpDetailsInput, siteLabelInput } from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { FormField, Inline, selectOnFocus, useFontScale } from '@/components/ui';

const detailsInput = closeUpDetailsInput.extend({ label: siteLabelInput });

export type Details = z.output<typeof detailsInput>;
export type DetailsForm = UseFormReturn<z.input<typeof detailsInput>, unknown, Details>;

/** Starts from `values`, and follows them in the fields that have not been typed in. */
export function useDetailsForm(values: Details): DetailsForm {
  return useForm({ resolver: zodResolver(detailsInput), values, resetOptions: { keepDirtyValues: true } });
}

interface DetailFieldsProps {
  form: DetailsForm;
  /** Left out for a site that already has its label. */
  withLabel: boolean;
  /** The magnification of the site's last close-up. */
  lastPower?: number | null;
}

export function DetailFields({ form: { control }, withLabel, lastPower }: DetailFieldsProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <>
      {withLabel && <FormField control={control} name="label" label="Site label" {...selectOnFocus} />}
      <Inline align="flex-start" wrap>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale }}>
          <FormField
            control={control}
            name="magnification"
            label="Magnification"
            inputMode="numeric"
            hint={lastPower ? `Last time ${lastPower}×` : undefined}
          />
        </View>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 150 * fontScale }}>
          <FormField control={control} name="device_note" label="Device note" />
        </View>
      </Inline>
    </>
  );
}
