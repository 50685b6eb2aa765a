import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/handed-views';
import { HomeRides } from '@/components/home/home-rides';
import { TripStrip } from '@/components/home/trip-strip';
import { DHAKA_VIEW } from '@/components/map/dhaka';
import { InboxButton } from '@/components/notices/inbox-button';
import { AdBanner } from '@/components/subscription/ad-banner';
import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { Header } from '@/components/ui/header';
import { roomForTabBar, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { useCurrentPoint } from '@/hooks/use-current-point';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const here = useCurrentPoint();
  const [panelHeight, setPanelHeight] = useState(0);
  const marginBottom = roomForTabBar(insets.bottom);

  return (
    <View style={styles.page}>
      <MapView
        focus={here ? [here] : DHAKA_VIEW}
        pins={here ? [{ ...here, id: 'here', kind: 'position' }] : []}
        covered={{ top: insets.top, bottom: panelHeight + marginBottom }}
      />
      <Header title={t('common.appName')} onBack={null} actions={<InboxButton />} />
      <Glass
        style={[styles.panel, { marginBottom }]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <TripStrip />
        <HomeRides>
          <SideBySide>
            <Button
              kind="secondary"
              label={t('offer.title')}
              onPress={() => router.navigate('/offer')}
            />
            <Button label={t('find.title')} onPress={() => router.navigate('/find')} />
          </SideBySide>
        </HomeRides>
        <AdBanner />
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', backgroundColor: COLOR.page },
  panel: { maxHeight: '66%', gap: SPACE.gap, marginHorizontal: SPACE.gutter, padding: SPACE.wide },
});
