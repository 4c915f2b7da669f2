import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { useDerivedValue } from 'react-native-reanimated';
import type { Channel } from '../../../lib/channel';
import type { GaugeStyle } from '../../../lib/gauge-style';
import { getDisplayConversion } from '../../../lib/units';
import { usePreference } from '../../preferences/preferences.context';
import { convertChannel } from '../display-channel';
import { getGaugeHeight } from '../gauge-geometry';
import { getLimitExcess } from '../gauge-scale';
import { useGaugeTheme } from '../hooks/use-gauge-theme';
import { useTextScale } from '../hooks/use-text-scale';
import { packReadings, type Reading } from '../reading';
import { GaugeGrid } from './gauge-grid';

const PREVIEW_WIDTH = 168;

interface GaugePreviewProps {
  channel: Channel;
  style: GaugeStyle;
}

function createExampleReading({ rangeMin, rangeMax }: Channel): Reading {
  const [start, value, peak] = [0.1, 0.6, 0.72].map(
    fraction => rangeMin + (rangeMax - rangeMin) * fraction
  );

  return { value, min: Math.min(start, peak), max: Math.max(start, peak) };
}

/** Shows one gauge as the Dashboard draws it, with an example reading. */
export function GaugePreview(props: GaugePreviewProps): ReactElement {
  const { style } = props;
  const conversion = getDisplayConversion(
    props.channel,
    usePreference('units')
  );
  const channel = convertChannel(props.channel, conversion);
  const reading = createExampleReading(channel);
  const packedReadings = packReadings([reading]);
  const readings = useDerivedValue(() => packedReadings);
  const theme = useGaugeTheme();
  const size = {
    width: PREVIEW_WIDTH,
    height: getGaugeHeight(style, PREVIEW_WIDTH, useTextScale())
  };
  const frame = { x: 0, y: 0, ...size };

  return (
    <View style={size}>
      <GaugeGrid
        gauges={[{ channel, style, frame, readingIndex: 0, fault: null }]}
        feed={{
          readings,
          labelReadings: packedReadings,
          warningFlags: [getLimitExcess(channel, reading.value) > 0]
        }}
        theme={theme}
      />
    </View>
  );
}
