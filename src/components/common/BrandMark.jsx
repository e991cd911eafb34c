import { useTheme } from 'react-native-paper';
import Svg, { G, Path } from 'react-native-svg';

/** The app icon's drawing (scripts/logo.svg), for a navy ground. */
export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108">
      <G fill="none" strokeWidth={5.5} strokeLinecap="round">
        <Path
          d="M36.68 72.82A24.5 24.5 0 1 1 71.32 72.82"
          stroke={colors.onHeader}
          strokeOpacity={0.25}
        />
        <Path
          d="M36.68 72.82A24.5 24.5 0 1 1 77.3 47.93"
          stroke={colors.headerAccent}
        />
      </G>
      <Path
        fill={colors.onHeader}
        fillRule="evenodd"
        d="M51.6 41h4.8a1.4 1.4 0 0 1 1.4 1.4V44h1.7a4 4 0 0 1 4 4v21.5a4 4 0 0 1-4 4h-11a4 4 0 0 1-4-4V48a4 4 0 0 1 4-4h1.7v-1.6a1.4 1.4 0 0 1 1.4-1.4z M55.8 49.5l-7 10.7h4.4l-1 7.8l7-10.7h-4.4z"
      />
    </Svg>
  );
}
