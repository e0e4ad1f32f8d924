// A capture in the gallery's grid. A video shows an icon, so that the grid mounts no players.
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import PlayIcon from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { TouchTarget } from '../../components/TouchTarget';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import type { MediaRecord } from '../../domain/records';
import { SECOND_MS } from '../../domain/thresholds';
import { formatDateTime, formatElapsedTime } from '../../helpers/format';
import { useHasFile } from '../../hooks/useHasFile';
import { useLanguage } from '../../hooks/useProfile';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { describePosition } from '../../i18n/positionText';
import { RADIUS, SPACING } from '../../theme/metrics';

interface MediaCardProps {
  record: MediaRecord;
  onPress: () => void;
}

export function MediaCard({ record, onPress }: MediaCardProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { media } = useServices();
  const { hasLargeText, isNarrow } = useWindowTraits();
  const language = useLanguage();
  const { hasFile, handleFileError } = useHasFile(record);

  const time = formatDateTime(record.takenAt, language);
  const position = describePosition(t, record);
  const duration =
    record.durationS === null ? null : formatElapsedTime(record.durationS * SECOND_MS);
  const caption = hasFile
    ? [t(`camera.${record.kind}`), duration].filter(Boolean).join(' · ')
    : t('media.missingTitle');

  return (
    <TouchTarget
      aria-label={`${caption}, ${time}, ${position}`}
      onPress={() => onPress()}
      style={[
        styles.card,
        {
          width: hasLargeText ? '100%' : '48.3%',
          backgroundColor: palette.card,
          borderColor: palette.border,
        },
      ]}
    >
      {hasFile && record.kind === 'photo' ? (
        <Image
          source={{ uri: media.getItem(record).fileUri }}
          resizeMethod="resize"
          onError={handleFileError}
          style={styles.picture}
        />
      ) : (
        <View style={[styles.picture, styles.placeholder, { backgroundColor: palette.mapLand }]}>
          <IconBadge
            icon={hasFile ? PlayIcon : ImageOffIcon}
            tone={hasFile ? 'accent' : 'warning'}
            size={52}
            isRound
          />
          <AppText variant="label" isCentered>
            {caption}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label">{isNarrow ? time.replace(' · ', '\n') : time}</AppText>
        <AppText variant="caption" color="textSecondary">
          {position}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { padding: 10 },
});
