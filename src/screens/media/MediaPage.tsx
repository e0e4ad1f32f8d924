// One capture at full size, with its time, its position and Share.
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import Share2Icon from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { ButtonRow } from '../../components/ButtonRow';
import { IconBadge } from '../../components/IconBadge';
import { InlineBanner } from '../../components/InlineBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';
import type { MediaRecord } from '../../domain/records';
import { formatDateTime } from '../../helpers/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasFile } from '../../hooks/useHasFile';
import { useLanguage } from '../../hooks/useProfile';
import { describePosition } from '../../i18n/positionText';
import type { ShareResult } from '../../services/MediaService';
import { MediaFrame } from './MediaFrame';
import { VideoPlayer } from './VideoPlayer';

interface MediaPageProps {
  record: MediaRecord;
  header: ReactNode;
  /** The button beside Share. */
  secondaryButton: ReactNode;
  sheet?: ReactNode;
}

export function MediaPage({ record, header, secondaryButton, sheet }: MediaPageProps) {
  const { t } = useTranslation();
  const { media } = useServices();
  const language = useLanguage();
  const { hasFile, handleFileError } = useHasFile(record);
  const { runAction } = useAsyncAction();
  const [shareResult, setShareResult] = useState<ShareResult>('closed');
  const { fileUri } = media.getItem(record);

  const handleShare = () => runAction(async () => setShareResult(await media.shareItem(record)));
  const footer = (
    <>
      <AppText variant="detail" color="textSecondary" isCentered>
        {`${formatDateTime(record.takenAt, language)}\n${describePosition(t, record)}`}
      </AppText>
      {shareResult !== 'closed' && (
        <InlineBanner tone="danger" message={t(`media.failure.${shareResult}`)} />
      )}
      <StorageBanners />
      <ButtonRow>
        {secondaryButton}
        <ActionButton icon={Share2Icon} label={t('media.share')} onPress={handleShare} />
      </ButtonRow>
    </>
  );
  const missingMessage = (
    <StateMessage
      picture={<IconBadge icon={ImageOffIcon} tone="warning" size={72} isRound />}
      title={t('media.missingTitle')}
      message={t('media.missingMessage')}
    />
  );

  return (
    <ScreenLayout header={header} footer={footer} sheet={sheet} isScrollable={false}>
      <MediaFrame message={hasFile ? null : missingMessage}>
        {hasFile && record.kind === 'photo' && (
          <Image
            accessible
            role="img"
            aria-label={t('camera.photo')}
            source={{ uri: fileUri }}
            resizeMode="contain"
            onError={handleFileError}
            style={styles.photo}
          />
        )}
        {hasFile && record.kind === 'video' && (
          <VideoPlayer uri={fileUri} durationS={record.durationS} onError={handleFileError} />
        )}
      </MediaFrame>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
