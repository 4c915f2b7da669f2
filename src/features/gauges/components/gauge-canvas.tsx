import {
  Canvas,
  createPicture,
  Picture,
  Skia
} from '@shopify/react-native-skia';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { drawReading } from '../drawing/draw-reading';
import { drawScale } from '../drawing/draw-scale';
import { createGaugeDrawing } from '../drawing/gauge-drawing';
import type { GaugeTheme } from '../drawing/gauge-theme';
import type { Gauge } from '../gauge.types';
import { unpackReading, type PackedReadings } from '../reading';

interface GaugeCanvasProps {
  gauges: readonly Gauge[];
  readings: SharedValue<PackedReadings>;
  theme: GaugeTheme;
  textScale: number;
}

/** Fills its parent. The UI thread redraws it when `readings` changes. */
export const GaugeCanvas = memo(function GaugeCanvas({
  gauges,
  readings,
  theme,
  textScale
}: GaugeCanvasProps): ReactElement {
  const [recorder] = useState(() => Skia.PictureRecorder());
  const drawings = useMemo(
    () =>
      gauges
        .filter(gauge => gauge.fault === null)
        .map(gauge => createGaugeDrawing(gauge, theme, textScale)),
    [gauges, theme, textScale]
  );
  const scalePicture = useMemo(
    () =>
      createPicture(canvas => {
        for (const drawing of drawings) {
          canvas.save();
          canvas.translate(drawing.frame.x, drawing.frame.y);
          drawScale(canvas, drawing, theme);
          canvas.restore();
        }
      }),
    [drawings, theme]
  );
  const readingPicture = useDerivedValue(() => {
    const canvas = recorder.beginRecording();
    const packedReadings = readings.get();

    for (const drawing of drawings) {
      const reading = unpackReading(packedReadings, drawing.readingIndex);

      canvas.save();
      canvas.translate(drawing.frame.x, drawing.frame.y);
      drawReading(canvas, drawing, reading, theme);
      canvas.restore();
    }

    return recorder.finishRecordingAsPicture();
  });

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={scalePicture} />
      <Picture picture={readingPicture} />
    </Canvas>
  );
});
