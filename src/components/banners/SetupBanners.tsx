// The phone setup problems of Home and the walk. The less important ones share one banner.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBlockingItem } from '../../domain/phoneSetup';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { InlineBanner } from '../InlineBanner';
import { SetupBanner } from './SetupBanner';

const MAX_BANNER_COUNT = 3;

export function SetupBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problems, walkBlocker } = usePhoneSetup();

  // One missing permission fails several location items, and the first of them names the cause.
  const distinctProblems = problems.filter(id => !isBlockingItem(id) || id === walkBlocker);
  const shownCount =
    distinctProblems.length > MAX_BANNER_COUNT ? MAX_BANNER_COUNT - 1 : MAX_BANNER_COUNT;
  const hiddenCount = distinctProblems.length - shownCount;
  return (
    <>
      {distinctProblems.slice(0, shownCount).map(id => (
        <SetupBanner key={id} id={id} />
      ))}
      {hiddenCount > 0 && (
        <InlineBanner
          message={t('setup.moreProblems', { count: hiddenCount })}
          action={{ label: t('setup.review'), onPress: () => navigation.navigate('PhoneSetup') }}
        />
      )}
    </>
  );
}
