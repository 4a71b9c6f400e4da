import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Image, ScrollView, StyleSheet, Text, View } from 'react-native';
import appIcon from '../../assets/icon/appIcon.png';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { openWeatherProvider } from '../../components/notes/WeatherCredit';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStyles } from '../../hooks/useStyles';
import { GAP, RADII } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { CREDIT_SECTIONS } from './credits';

export function AboutScreen() {
  const contentStyle = useContentStyle();

  return (
    <Screen title="About">
      <ScrollView contentContainerStyle={contentStyle}>
        <AppIdentity />
        <PrivacySection />
        <WeatherSection />
        {CREDIT_SECTIONS.map(section => (
          <CreditSection key={section.title} {...section} />
        ))}
      </ScrollView>
    </Screen>
  );
}

function AppIdentity() {
  const { deviceInfo } = useServices();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text style={styles.name}>Quillback</Text>
      <Text style={styles.version}>Version {deviceInfo.appVersion}</Text>
    </View>
  );
}

function PrivacySection() {
  return (
    <Section title="Privacy">
      <ListRow
        icon={Lock}
        tone="success"
        title="What stays on this device"
        subtitle="Your handwriting, voice, questions, answers, notes, documents and calendar."
      />
      <ListRow
        icon={MapPin}
        title="What leaves it"
        subtitle="Only your location, rounded to about a kilometre, when you ask about the weather."
        hasDivider
      />
      <ListRow
        icon={ShieldCheck}
        title="No account, no tracking"
        subtitle="Quillback has no sign-in, analytics or cloud."
        hasDivider
      />
    </Section>
  );
}

function WeatherSection() {
  const { colors } = useAppearance();

  return (
    <Section title="Weather">
      <ListRow
        role="link"
        icon={CloudSun}
        title="Open-Meteo.com"
        subtitle="Weather data · CC BY 4.0"
        onPress={openWeatherProvider}
      >
        <ExternalLink size={18} color={colors.iconMuted} />
      </ListRow>
    </Section>
  );
}

function CreditSection({ title, credits }) {
  return (
    <Section title={title}>
      {credits.map(({ name, makers, license }, index) => (
        <ListRow
          key={name}
          title={name}
          subtitle={`${makers} · ${license}`}
          hasDivider={index > 0}
        />
      ))}
    </Section>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    identity: { alignItems: 'center', paddingVertical: GAP },
    icon: {
      width: 72,
      height: 72,
      marginBottom: GAP,
      borderRadius: RADII.dialog,
    },
    name: { ...TYPOGRAPHY.title, color: colors.text },
    version: { ...TYPOGRAPHY.bodySmall, color: colors.textMuted },
  });
}
