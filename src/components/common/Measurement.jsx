import { Typography } from './Typography';

// The numerals are already large, and further growth would split them.
const MAX_FONT_SCALE = 1.3;

/** A large numeral with a small unit. */
export function Measurement({
  value,
  unit,
  variant = 'headlineSmall',
  color,
  unitColor = 'secondaryText',
}) {
  return (
    <Typography
      variant={variant}
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {value}
      <Typography
        variant="unit"
        color={unitColor}
      >{`\u00a0${unit}`}</Typography>
    </Typography>
  );
}
