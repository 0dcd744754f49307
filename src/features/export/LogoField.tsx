import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Inline } from '@/components/Flow';
import { useLocale } from '@/core/i18n/useLocale';
import { Refusal } from '@/core/Refusal';
import { LIGHT } from '@/core/theme/tokens';
import { TEXT_LIMITS } from '@/model/limits';
import { useServices } from '@/services/useServices';
import { useAttempt } from '@/workflows/useAttempt';

/** Sharp on the cover, and as a PNG small enough to travel with the project. */
const LOGO_PX = 400;
const LARGEST_MB = 20;

interface LogoFieldProps {
  /** A data URI. */
  value: string | null;
  onChange: (logo: string | null) => void;
}

export function LogoField({ value, onChange }: LogoFieldProps): ReactElement {
  const words = useLocale().t.exporting;
  const { picker, images } = useServices();
  const attempt = useAttempt();

  async function pick(): Promise<void> {
    const file = await picker.pick('image');
    if (!file) return;
    const logo =
      file.size <= LARGEST_MB * 1e6 &&
      (await images.inline(file.uri, LOGO_PX, 'png').catch(() => null));
    if (!logo || logo.length > TEXT_LIMITS.logo)
      throw new Refusal('badLogo', () => words.badLogo(LARGEST_MB));
    onChange(logo);
  }

  return (
    <FieldFrame label={words.logo}>
      {value ? (
        <Inline>
          <Card style={styles.paper}>
            <Image
              accessibilityLabel={words.logo}
              source={{ uri: value }}
              contentFit="contain"
              style={styles.logo}
            />
          </Card>
          <IconButton
            icon={Trash}
            tone="danger"
            label={words.removeLogo}
            onPress={() => onChange(null)}
          />
        </Inline>
      ) : (
        <Button kind="secondary" label={words.chooseLogo} onPress={() => attempt(pick)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A logo is made for white paper, also when the app is dark.
  paper: { flex: 1, backgroundColor: LIGHT.card },
  logo: { height: 72 },
});
