// The app's name and the 112 card, in the same position while loading, on Home and after a crash.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmergencyCard } from '../../components/emergency/EmergencyCard';
import { HeaderBar } from '../../components/HeaderBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SPACING } from '../../theme/metrics';

interface HomeLayoutProps {
  status?: ReactNode;
  headerButton?: ReactNode;
  children: ReactNode;
}

export function HomeLayout({ status, headerButton, children }: HomeLayoutProps) {
  const { t } = useTranslation();
  const header = (
    <HeaderBar trailing={headerButton}>
      <View style={styles.titleRow}>
        <AppText variant="sheetTitle" role="heading">
          {t('common.appName')}
        </AppText>
        {status}
      </View>
    </HeaderBar>
  );
  return (
    <ScreenLayout header={header}>
      <EmergencyCard />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
