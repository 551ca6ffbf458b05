import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';
import type { Tip } from '../../services/api/generated';
import { CarArtwork } from '../artwork';
import { GradientFill } from '../ui';
import { COVER_DRAWINGS } from './coverDrawings';

export const THUMBNAIL_SIZE = 84;

interface TipCoverProps {
  cover: Tip['cover'];
  /** A full-width banner with a car, instead of a square thumbnail. */
  isWide?: boolean;
}

export function TipCover({ cover, isWide }: TipCoverProps) {
  const drawing = COVER_DRAWINGS[cover];
  const color = colors[drawing.color];
  return (
    <View aria-hidden style={isWide ? styles.banner : styles.thumbnail}>
      <GradientFill
        direction="diagonal"
        stops={[
          { offset: 0, color, opacity: 0.36 },
          { offset: 1, color, opacity: 0.05 },
        ]}
      />
      <View style={isWide ? styles.bannerDrawing : styles.thumbnailDrawing}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={drawing.backPath} fill={color} fillOpacity={0.32} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={drawing.subjectPath}
              fill={colors.surface}
              stroke={color}
              strokeWidth={2}
            />
            <Path
              d={drawing.detailPath}
              stroke={color}
              strokeOpacity={0.6}
              strokeWidth={2.5}
            />
            <Path
              d={drawing.highlightPath}
              stroke={colors.text}
              strokeWidth={3}
            />
          </G>
        </Svg>
      </View>
      {isWide && (
        <CarArtwork
          bodyType={drawing.bodyType}
          paint={drawing.paint}
          style={styles.car}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  thumbnailDrawing: { position: 'absolute', inset: '8%' },
  banner: { width: '100%', aspectRatio: 2 },
  bannerDrawing: {
    position: 'absolute',
    top: '6%',
    right: '4%',
    width: '42%',
    height: '84%',
  },
  car: { position: 'absolute', left: '2%', bottom: '2%', width: '68%' },
});
