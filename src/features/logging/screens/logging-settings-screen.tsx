import { zodResolver } from '@hookform/resolvers/zod';
import ZapIcon from 'lucide-react-native/icons/zap';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/ui/button';
import { FormTextField } from '../../../components/ui/form-text-field';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { Section } from '../../../components/ui/section';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/use-discard-guard';
import { usePids } from '../../pids/pid-list.context';
import { usePreferencesStore } from '../../preferences/preferences.context';
import { TriggerPreview } from '../components/trigger-preview';
import { VariableChips } from '../components/variable-chips';
import {
  createLoggingFormSchema,
  createLoggingFormValues,
  describeStMin,
  type LoggingConfig,
  type LoggingFormValues
} from '../logging-form.schema';
import { suggestPullEquation } from '../trigger-suggestions';

const STOP_MODE_OPTIONS = [
  { value: 'onTriggerFalse', label: 'When the trigger fails' },
  { value: 'manual', label: 'Manual only' }
] as const;

export function LoggingSettingsScreen({
  navigation
}: RootScreenProps<'LoggingSettings'>): ReactElement {
  const preferences = usePreferencesStore();
  const reportError = useErrorReporter();
  const pids = usePids();
  const pullEquation = useMemo(() => suggestPullEquation(pids), [pids]);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm<
    LoggingFormValues,
    unknown,
    LoggingConfig
  >({
    mode: 'onTouched',
    defaultValues: createLoggingFormValues(preferences.store.getState()),
    resolver: zodResolver(createLoggingFormSchema(pids))
  });
  const [equation, stopMode, stMinText] = useWatch({
    control,
    name: ['equation', 'stopMode', 'stMinByte']
  });

  useDiscardGuard({ isDirty: formState.isDirty, isSaved });

  function appendCondition(variable: string): void {
    const separator = /^\s*$|\|\s*$/.test(equation) ? '' : '|';

    setValue('equation', `${equation}${separator}${variable}>`, {
      shouldDirty: true
    });
    setFocus('equation');
  }

  async function saveConfig(config: LoggingConfig): Promise<void> {
    try {
      await preferences.update(config);
      setIsSaved(true);
    } catch (error) {
      reportError('The settings were not saved', error);
    }
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title="Logging Settings" onBack={navigation.goBack} />
      }
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(saveConfig)()}
        />
      }
    >
      <Section title="Start" className="gap-3 pt-2">
        <FormTextField
          control={control}
          name="equation"
          label="Trigger equation"
          placeholder={pullEquation ?? undefined}
          hint="Tap a PID below and type a number in its unit. Conditions joined with | must all hold."
          autoCapitalize="none"
        />
        <VariableChips onSelect={appendCondition} />
        <TriggerPreview equation={equation} />
        {pullEquation !== null && equation.trim() === '' && (
          <Button
            label="Log each pull automatically"
            variant="secondary"
            icon={ZapIcon}
            onPress={() =>
              setValue('equation', pullEquation, {
                shouldDirty: true,
                shouldValidate: true
              })
            }
          />
        )}
        <FormTextField
          control={control}
          name="preRollRows"
          label="Pre-roll"
          unit="rows"
          hint="A log begins this many rows before the trigger is met."
          keyboardType="number-pad"
        />
      </Section>
      <Section title="Stop" className="gap-3 pt-2">
        <SegmentedControl
          label="Stop behaviour"
          options={STOP_MODE_OPTIONS}
          value={stopMode}
          onChange={value => setValue('stopMode', value, { shouldDirty: true })}
        />
        {(stopMode === 'onTriggerFalse' || formState.errors.stopDelayMs) && (
          <FormTextField
            control={control}
            name="stopDelayMs"
            label="Stop delay"
            unit="s"
            hint="A second or two keeps a gear change in one log."
            keyboardType="decimal-pad"
          />
        )}
      </Section>
      <Section title="Sampling" className="gap-3 pt-2">
        <FormTextField
          control={control}
          name="intervalMs"
          label="Sample interval"
          unit="ms"
          hint="20 ms asks for 50 rows a second, 40 ms for 25."
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="stMinByte"
          label="STmin"
          unit="hex"
          hint={describeStMin(stMinText)}
          autoCapitalize="characters"
        />
      </Section>
    </Screen>
  );
}
