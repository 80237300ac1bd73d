import type { WatchConfig } from '@pumpfoil/core/watch/config';
import { type ComponentRef, useEffect, useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { makeStyles, space } from '../../ui/theme';
import { exampleReadout } from './example-readout.ts';
import { t } from './strings.ts';
import { FACE, WatchFace } from './watch-face';

interface Props {
  config: WatchConfig;
  page: number;
  onSwipe(page: number): void;
}

/** A watch that shows the config as it is being edited, and swipes like the real one. */
export function WatchPreview({ config, page, onSwipe }: Props) {
  const styles = useStyles();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const pageInView = useRef(page);
  const pages = config.pages.map((fields, index) => ({ fields, name: t('page', { number: index + 1 }) }));

  useEffect(() => {
    if (pageInView.current !== page) pager.current?.scrollTo({ x: page * FACE.width, animated: false });
    pageInView.current = page;
  }, [page]);

  function follow(offset: number) {
    const nearest = Math.min(Math.max(Math.round(offset / FACE.width), 0), pages.length - 1);
    if (nearest === pageInView.current) return;
    pageInView.current = nearest;
    onSwipe(nearest);
  }

  return (
    <View style={styles.stage}>
      <View style={styles.strap} />
      <View>
        <View style={styles.crown} />
        <View style={styles.body}>
          <ScrollView
            ref={pager}
            role="region"
            aria-label={t('preview')}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
            style={styles.pager}
          >
            {pages.map(({ fields, name }) => (
              <View key={name} role="group" aria-label={name}>
                <WatchFace readouts={fields.map((field) => exampleReadout(field, config))} />
              </View>
            ))}
          </ScrollView>
          <View aria-hidden style={styles.dots}>
            {pages.map(({ name }, index) => (
              <View key={name} style={[styles.dot, index === page && styles.currentDot]} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { alignItems: 'center', paddingVertical: space.lg, backgroundColor: colors.water },
  strap: { position: 'absolute', top: 0, bottom: 0, width: 124, backgroundColor: colors.muted },
  crown: {
    position: 'absolute',
    top: 56,
    right: -8,
    width: 14,
    height: 36,
    borderRadius: 4,
    backgroundColor: FACE.rule,
  },
  body: {
    padding: space.xs,
    borderWidth: 4,
    borderColor: FACE.rule,
    borderRadius: 44,
    overflow: 'hidden',
    backgroundColor: FACE.ground,
  },
  pager: { width: FACE.width, height: FACE.height, flexGrow: 0 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: FACE.rule },
  currentDot: { backgroundColor: FACE.ink },
}));
