import { code128, drawingSVG } from './bwip-js.generated';

/** Code 128 requires a blank margin of 10 modules on each side. */
const QUIET_ZONE_MODULE_COUNT = 10;

/** An SVG document with the Code 128 bars of `value` in black, including the quiet zones. */
export function drawBarcode(value: string): string {
  return code128(
    { bcid: 'code128', text: value, scale: 1, paddingwidth: QUIET_ZONE_MODULE_COUNT },
    drawingSVG(),
  );
}
