import {ClapperboardOpenPlayIcon} from '@solar-icons/react-native/bold/clapperboard-open-play';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Text as SvgText} from 'react-native-svg';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {Glow} from '@/components/base/Glow';
import {Gradient} from '@/components/base/Gradient';
import {useColors} from '@/styles/theme';
import {fonts, radii} from '@/styles/tokens';
import {useMatchLayout} from './useMatchLayout';

const PERFORATION_INSET = 12;
/** The width of a wide ExtraBold capital, relative to the font size. */
const CAPITAL_WIDTH_RATIO = 0.8;

interface QuestionArtworkProps {
  category: string;
  imagePath: string | null;
}

/** The title's backdrop over a drawn film frame, which shows while there is no image. */
export function QuestionArtwork({
  category,
  imagePath,
}: QuestionArtworkProps): ReactNode {
  const colors = useColors();
  const {artworkWidth: width, artworkHeight: height} = useMatchLayout();
  if (height === 0) {
    return null;
  }
  const fontSize = Math.min(
    height * 0.55,
    width / (category.length * CAPITAL_WIDTH_RATIO),
  );
  return (
    <View aria-hidden style={[styles.frame, {height}]}>
      <Gradient
        colors={[colors.violet, colors.onWhite]}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <SvgText
          x={width / 2}
          y={height / 2 + fontSize * 0.36}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={fontSize}
          fill={colors.onColor}
          opacity={0.08}>
          {category.toUpperCase()}
        </SvgText>
        {[PERFORATION_INSET, height - PERFORATION_INSET].map(y => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.scrim}
            strokeWidth={8}
            strokeDasharray="12 10"
            opacity={0.6}
          />
        ))}
      </Svg>
      <Glow
        color={colors.onColor}
        opacity={0.3}
        style={{width: height * 1.4, height: height * 1.4}}
      />
      <View style={styles.icon}>
        <ClapperboardOpenPlayIcon size={height * 0.5} color={colors.onColor} />
      </View>
      <RemoteImage path={imagePath} kind="backdrop" width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  icon: {transform: [{rotate: '-8deg'}]},
});
