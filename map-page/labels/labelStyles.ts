import { memoiseRecent } from '@/prediction/memoise';

export interface LabelContent {
  /** Also the label's CSS class. */
  style: LabelStyle;
  text: string;
  /** Follows `text` in bold. */
  value?: string;
}

export interface LabelSize {
  width: number;
  height: number;
}

export type LabelMeasurer = (content: LabelContent) => LabelSize;

/** Font size, padding and letter spacing, in CSS pixels at a font scale of 1. */
const LABEL_METRICS = {
  pill: { variant: '400', size: 13, paddingX: 8, paddingY: 5, spacing: 0 },
  selectedPill: { variant: '400', size: 13, paddingX: 8, paddingY: 5, spacing: 0 },
  readout: { variant: '600', size: 12, paddingX: 6, paddingY: 4, spacing: 0 },
  town: { variant: '600', size: 12, paddingX: 1, paddingY: 1, spacing: 0 },
  landform: { variant: '500', size: 11, paddingX: 1, paddingY: 1, spacing: 0.1 },
  water: { variant: 'italic 500', size: 12, paddingX: 1, paddingY: 1, spacing: 0.4 },
  sea: { variant: 'italic 500', size: 14, paddingX: 1, paddingY: 1, spacing: 1.2 },
  depth: { variant: 'italic 400', size: 10, paddingX: 1, paddingY: 0, spacing: 0 },
};

export type LabelStyle = keyof typeof LABEL_METRICS;

const FONT_FAMILY = '-apple-system, Roboto, Inter, sans-serif';
/** Larger labels would cover the map. The sheets show the same text at full size. */
const MAX_FONT_SCALE = 1.4;
/** A longer label ends in an ellipsis. */
const MAX_LABEL_WIDTH_PX = 170;
const VALUE_GAP_EM = 0.33;

export function getLabelCss(style: LabelStyle, fontScale: number): string {
  const { variant, paddingX, spacing } = LABEL_METRICS[style];
  const font = getFont(variant, getFontSizePx(style, fontScale));
  return `font:${font};letter-spacing:${spacing}px;padding:0 ${paddingX - 1}px;gap:${VALUE_GAP_EM}em`;
}

function getFontSizePx(style: LabelStyle, fontScale: number): number {
  return LABEL_METRICS[style].size * Math.min(fontScale, MAX_FONT_SCALE);
}

function getFont(variant: string, sizePx: number): string {
  return `${variant} ${sizePx}px ${FONT_FAMILY}`;
}

/** Measures labels on a canvas, so that laying them out never forces a DOM layout. */
export function createLabelMeasurer(fontScale: number): LabelMeasurer {
  const context = document.createElement('canvas').getContext('2d')!;
  const getTextMeasurer = memoiseRecent(20, (font: string) =>
    memoiseRecent(500, (text: string) => {
      context.font = font;
      return context.measureText(text).width;
    }),
  );

  return ({ style, text, value }) => {
    const { variant, paddingX, paddingY, spacing } = LABEL_METRICS[style];
    const sizePx = getFontSizePx(style, fontScale);
    const textWidth = getTextMeasurer(getFont(variant, sizePx))(text) + spacing * text.length;
    // The value's digits are tabular, so a pill keeps its width while the time is scrubbed.
    const valueWidth = value
      ? VALUE_GAP_EM * sizePx + getTextMeasurer(getFont('700', sizePx))(value.replace(/\d/g, '0'))
      : 0;
    return {
      width: Math.ceil(Math.min(textWidth, MAX_LABEL_WIDTH_PX) + valueWidth + 2 * paddingX),
      height: Math.ceil(sizePx + 2 * paddingY),
    };
  };
}
