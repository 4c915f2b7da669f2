import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';
import { DEGREE_UNIT } from '../../../lib/format';
import { getGaugeGeometry, type GaugeGeometry } from '../gauge-geometry';
import type { Gauge, GaugeFault } from '../gauge.types';

// These labels are text views because Skia has no fallback font for a user's
// characters, such as λ. They scale by `textScale`, in step with the canvas.

const NAME_FONT_SIZE = 13;
const LONG_NAME_FONT_SIZE = 11;
const WARNING_ICON_SIZE = 16;
const AVERAGE_CHARACTER_EMS = 0.52;
/** From Instrument Sans's metrics. */
const ASCENT_EMS = 0.97;
const LINE_HEIGHT_EMS = 1.22;

interface GaugeLabelsProps {
  gauge: Gauge;
  isWarning: boolean;
  textScale: number;
}

interface LabelProps extends GaugeLabelsProps {
  geometry: GaugeGeometry;
}

function getFontStyle(fontSize: number): {
  fontSize: number;
  lineHeight: number;
} {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EMS };
}

export function GaugeLabels(props: GaugeLabelsProps): ReactElement {
  const { style, frame, fault, channel } = props.gauge;
  const geometry = getGaugeGeometry(
    fault ? 'NUMBER' : style,
    frame,
    props.textScale
  );

  return (
    <>
      <Header {...props} geometry={geometry} />
      {fault && <Fault fault={fault} geometry={geometry} />}
      {!fault && channel.unit !== DEGREE_UNIT && (
        <Unit {...props} geometry={geometry} />
      )}
    </>
  );
}

function Header({
  gauge,
  isWarning,
  textScale,
  geometry
}: LabelProps): ReactElement {
  const { name, warnMin, warnMax } = gauge.channel;
  const iconWidth =
    warnMin === null && warnMax === null ? 0 : WARNING_ICON_SIZE;
  const { x, y, width, height } = geometry.header;
  const isNameLong =
    name.length * AVERAGE_CHARACTER_EMS * NAME_FONT_SIZE * textScale >
    width - iconWidth;
  const fontSize = isNameLong ? LONG_NAME_FONT_SIZE : NAME_FONT_SIZE;

  return (
    <View
      className="absolute flex-row items-center gap-1"
      style={{ left: x, top: y - height / 2, width, height: 2 * height }}
    >
      <Text
        tone={isWarning ? 'danger' : 'mutedForeground'}
        weight="medium"
        allowFontScaling={false}
        numberOfLines={isNameLong ? 2 : 1}
        className="flex-1"
        style={getFontStyle(fontSize * textScale)}
      >
        {name}
      </Text>
      {isWarning && (
        <Icon icon={TriangleAlertIcon} tone="danger" size={WARNING_ICON_SIZE} />
      )}
    </View>
  );
}

function Unit({ gauge, geometry }: LabelProps): ReactElement {
  const { baseline, fontSize, maxWidth } = geometry.unit;
  const { left, right } = geometry.value;
  const isCentered = gauge.style === 'ROUND';

  return (
    <Text
      tone="mutedForeground"
      allowFontScaling={false}
      numberOfLines={1}
      className={isCentered ? 'absolute text-center' : 'absolute text-right'}
      style={{
        ...getFontStyle(fontSize),
        top: baseline - fontSize * ASCENT_EMS,
        left: isCentered ? (left + right - maxWidth) / 2 : right - maxWidth,
        width: maxWidth
      }}
    >
      {gauge.channel.unit}
    </Text>
  );
}

function Fault({
  fault,
  geometry: { header, footer }
}: {
  fault: GaugeFault;
  geometry: GaugeGeometry;
}): ReactElement {
  const top = header.y + header.height;

  return (
    <View
      className="absolute justify-center gap-0.5"
      style={{
        left: header.x,
        top,
        width: header.width,
        height: footer.baseline + 4 - top
      }}
    >
      <Text
        tone="warning"
        weight="bold"
        allowFontScaling={false}
        numberOfLines={1}
        style={getFontStyle(Math.min(header.width * 0.19, 30))}
      >
        {fault.title}
      </Text>
      <Text
        tone="mutedForeground"
        allowFontScaling={false}
        numberOfLines={2}
        style={getFontStyle(footer.fontSize)}
      >
        {fault.detail}
      </Text>
    </View>
  );
}
