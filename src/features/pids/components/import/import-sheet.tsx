import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Notice } from '../../../../components/ui/notice';
import { Sheet } from '../../../../components/ui/sheet';
import { Text } from '../../../../components/ui/text';
import { getErrorMessage } from '../../../../lib/errors';
import type { Controller } from '../../../../protocol/controller';
import type { ImportPlan } from '../../csv/import.types';
import type { PidFile } from '../../csv/pid-file';
import { planImport } from '../../csv/plan-import';
import type { Pid } from '../../pid.types';
import { ControllerPicker } from '../controller-picker';
import { AddPidsButton } from './add-pids-button';
import { ImportReport } from './import-report';

const FORMAT_LABELS = {
  boostscope: 'Boostscope list',
  community: 'Simos Tools or VW_Flash list'
};

const EMPTY_PLAN: ImportPlan = {
  definitions: [],
  skippedRows: [],
  adjustments: [],
  ignoredColumns: []
};

export interface ImportSource {
  fileName: string;
  file: PidFile;
  /** The list when the file was picked. */
  listedPids: readonly Pid[];
}

interface ImportSheetProps {
  source: ImportSource;
  isOpen: boolean;
  onClose: () => void;
}

function createPreview(
  { file, listedPids }: ImportSource,
  controller: Controller
): { plan: ImportPlan; errorMessage?: string } {
  try {
    return { plan: planImport(file, { listedPids, controller }) };
  } catch (error) {
    return { plan: EMPTY_PLAN, errorMessage: getErrorMessage(error) };
  }
}

/** Shows what an import would do. Nothing is written before its button is pressed. */
export function ImportSheet({
  source,
  isOpen,
  onClose
}: ImportSheetProps): ReactElement {
  // The choice belongs to one file: the next one starts at "engine" again.
  const [choice, setChoice] = useState<[ImportSource, Controller]>();
  const controller = choice?.[0] === source ? choice[1] : 'engine';
  const { plan, errorMessage } = useMemo(
    () => createPreview(source, controller),
    [source, controller]
  );

  return (
    <Sheet
      isTall
      title="Import PIDs"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <AddPidsButton
          definitions={plan.definitions}
          disabled={!isOpen}
          onAdded={onClose}
        />
      }
    >
      <ImportReport plan={plan}>
        <View>
          <Text weight="medium" numberOfLines={2}>
            {source.fileName}
          </Text>
          <Text variant="label" tone="mutedForeground">
            {FORMAT_LABELS[source.file.format]}
          </Text>
        </View>
        {source.file.format === 'community' && (
          <ControllerPicker
            hint="The file does not say which controller it is for."
            value={controller}
            onChange={value => setChoice([source, value])}
          />
        )}
        {errorMessage !== undefined && (
          <Notice
            icon={CircleAlertIcon}
            tone="danger"
            title="This file cannot be imported"
            description={errorMessage}
          />
        )}
      </ImportReport>
    </Sheet>
  );
}
