import { GAUGE_STYLES, type GaugeStyle } from '../../lib/gauge-style';

export const DEFAULT_TAB_NAME = 'Default';

export interface Placement {
  tabName: string;
  /** Null stands for the default gauge style. */
  style: GaugeStyle | null;
  /** 0 is the top-left slot. Null takes the next free slot. */
  position: number | null;
}

export interface ParsedTabField {
  /** At least one, and at most one per tab. */
  placements: Placement[];
  hasUnknownStyle: boolean;
}

const POSITION_PATTERN = /^\d{1,6}$/;

/** Parses `Tab[|STYLE[|position]]`, several of which are joined by ";". */
export function parseTabField(tabField: string): ParsedTabField {
  const placements: Placement[] = [];
  let hasUnknownStyle = false;

  for (const [name, styleText = '', position = ''] of splitTabField(tabField)) {
    const tabName =
      name === '' || isSameTab(name, DEFAULT_TAB_NAME)
        ? DEFAULT_TAB_NAME
        : name;
    const style =
      GAUGE_STYLES.find(known => known === styleText.toUpperCase()) ?? null;

    hasUnknownStyle ||= style === null && styleText !== '';

    if (!placements.some(other => isSameTab(other.tabName, tabName))) {
      placements.push({
        tabName,
        style,
        position: POSITION_PATTERN.test(position) ? Number(position) : null
      });
    }
  }

  return { placements, hasUnknownStyle };
}

export function formatTabField(placements: readonly Placement[]): string {
  return placements
    .map(({ tabName, style, position }) =>
      [tabName, style, position].join('|').replace(/\|+$/, '')
    )
    .join(';');
}

/** An unknown style is not an error: it falls back to the default style. */
export function findTabFieldError(tabField: string): string | null {
  for (const [, , position = '', ...rest] of splitTabField(tabField)) {
    if (rest.length > 0) {
      return 'A tab field reads Tab|STYLE|position. Join several with “;”.';
    }

    if (position !== '' && !POSITION_PATTERN.test(position)) {
      return `Position “${position}” must be a whole number from 0 to 999999.`;
    }
  }

  return null;
}

/** Default first, then each distinct tab in order of first appearance. */
export function getTabNames(pids: readonly { tabField: string }[]): string[] {
  const tabNames = [DEFAULT_TAB_NAME];

  for (const { tabField } of pids) {
    for (const { tabName } of parseTabField(tabField).placements) {
      if (!tabNames.some(name => isSameTab(name, tabName))) {
        tabNames.push(tabName);
      }
    }
  }

  return tabNames;
}

export function isSameTab(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

function splitTabField(tabField: string): string[][] {
  const placementTexts = tabField.split(';').filter(text => text.trim() !== '');

  return (placementTexts.length > 0 ? placementTexts : ['']).map(text =>
    text.split('|').map(part => part.trim())
  );
}
