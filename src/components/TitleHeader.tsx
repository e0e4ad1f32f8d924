// The header of a pushed screen: Back and a title, and 112 while a walk is running.
import { isWalkRunning } from '../domain/walkState';
import { useWalk } from '../hooks/useWalk';
import { AppText } from './AppText';
import { EmergencyButton } from './emergency/EmergencyButton';
import { GoBackButton } from './GoBackButton';
import { HeaderBar } from './HeaderBar';

interface TitleHeaderProps {
  title: string;
}

export function TitleHeader({ title }: TitleHeaderProps) {
  const isWalking = useWalk(isWalkRunning);
  return (
    <HeaderBar leading={<GoBackButton />} trailing={isWalking ? <EmergencyButton /> : null}>
      <AppText variant="header" role="heading" isCentered numberOfLines={2}>
        {title}
      </AppText>
    </HeaderBar>
  );
}
