import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { StoredProject } from '@/db/projects';

import { useProjectMenu } from './useProjectMenu';

export function ProjectCard({
  project,
  badge,
}: {
  project: StoredProject;
  badge: ReactNode;
}): ReactElement {
  const { t, format } = useLocale();
  const { danger } = usePalette();
  const menu = useProjectMenu(project);
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that ends a swipe over the card also clicks it.
  const swiping = useRef(false);

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.slot}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        menu.remove();
      }}
      renderRightActions={() => (
        <Column aria-hidden style={styles.behind}>
          <Trash size={24} color={danger} />
        </Column>
      )}
    >
      <Card flush style={styles.card}>
        <Touchable
          style={styles.content}
          onPress={() => swiping.current || router.push(`/project/${project.id}`)}
        >
          <Text variant="heading">{project.name}</Text>
          <Text>
            {dotted(
              format.brief('area', project.areaHa),
              t.terms.unitCount(project.unitCount),
              t.terms.treeCount(project.treeCount),
            )}
          </Text>
          <Inline wrap>
            <Text variant="secondary" tone="muted" style={styles.shrink}>
              {dotted(
                t.terms.methods[project.method],
                t.projects.edited(format.dateTime(project.updatedAt)),
              )}
            </Text>
            {badge}
          </Inline>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          tone="muted"
          label={t.projects.actionsFor(project.name)}
          onPress={menu.open}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  slot: { margin: space.sm },
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: space.xs },
  content: { flex: 1, gap: space.xs, padding: space.lg, paddingTop: space.md, paddingRight: 0 },
  shrink: { flexShrink: 1 },
  behind: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
