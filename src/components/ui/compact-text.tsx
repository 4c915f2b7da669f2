import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode
} from 'react';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/font-scale';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** Limits large system text in a part that does not scroll, such as a bar. */
export function CompactText({
  children
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
