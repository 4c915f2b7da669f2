import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/ui/icon-button';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { MAX_LANE_COUNT } from '../../graph/chart-layout';
import { SIDE_NAMES, type ComparisonSide } from '../comparison-chart';
import type { PullPairing } from '../default-pairing';
import {
  usePullComparison,
  type PullComparisonState
} from '../hooks/use-pull-comparison';
import { ChannelSheet } from './channel-sheet';
import { ComparisonContent } from './comparison-content';
import { PullPickerSheet } from './pull-picker-sheet';
import { ResultView } from './result-view';

interface ComparisonViewProps {
  initialPairing: PullPairing;
  onBack: () => void;
}

/** The Compare screen, once the pulls to start with are known. */
export function ComparisonView({
  initialPairing,
  onBack
}: ComparisonViewProps): ReactElement {
  const state = usePullComparison(initialPairing);
  const compared = state.result.value;
  const [openSheet, setOpenSheet] = useState<'pulls' | 'channels' | null>(null);
  const [pickedSide, setPickedSide] = useState<ComparisonSide>('baseline');
  const closeSheet = (): void => setOpenSheet(null);

  function pickPull(side: ComparisonSide): void {
    setPickedSide(side);
    setOpenSheet('pulls');
  }

  const header = (
    <ScreenHeader title="Compare" onBack={onBack}>
      {compared?.baseline && (
        <>
          <IconButton
            label="Swap before and after"
            icon={ArrowUpDownIcon}
            onPress={state.swapSides}
          />
          <IconButton
            label="Add PIDs"
            icon={SlidersIcon}
            onPress={() => setOpenSheet('channels')}
          />
        </>
      )}
    </ScreenHeader>
  );

  return (
    <Screen isScrollable header={header}>
      <ResultView
        result={state.result}
        loadingLabel="Comparing pulls"
        errorTitle="The pulls could not be compared"
      >
        {value => <ComparisonContent compared={value} onPickPull={pickPull} />}
      </ResultView>
      <PullPickerSheet
        title={`${SIDE_NAMES[pickedSide]}: choose a pull`}
        isOpen={openSheet === 'pulls'}
        chosenPull={compared?.[pickedSide] ?? null}
        disabledPull={compared?.baseline === null ? compared.candidate : null}
        onChoose={pull => {
          state.choosePull(pickedSide, pull);
          closeSheet();
        }}
        onClose={closeSheet}
      />
      <ExtraChannelSheet
        state={state}
        isOpen={openSheet === 'channels'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

interface ExtraChannelSheetProps {
  state: PullComparisonState;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds lanes for the channels that both logs have. */
function ExtraChannelSheet({
  state: { result, extraChannelNames, setExtraChannelNames },
  ...props
}: ExtraChannelSheetProps): ReactElement {
  const names = result.value?.commonChannelNames ?? [];
  const laneCount = result.value?.comparison?.series.length ?? 0;
  const isSelected = (index: number): boolean =>
    extraChannelNames.includes(names[index]);

  return (
    <ChannelSheet
      title="Add PIDs to compare"
      channels={names.map(name => ({ name }))}
      selectedIndexes={[...names.keys()].filter(isSelected)}
      laneCount={laneCount}
      canPress={index => isSelected(index) || laneCount < MAX_LANE_COUNT}
      onPress={index =>
        setExtraChannelNames(
          isSelected(index)
            ? extraChannelNames.filter(name => name !== names[index])
            : [...extraChannelNames, names[index]]
        )
      }
      onReset={() => setExtraChannelNames([])}
      {...props}
    />
  );
}
