import type { Span } from '@pumpfoil/core/recording/recording';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { Screen } from '../../../ui/screen';
import { space } from '../../../ui/theme';
import { FigureGroups } from '../figures/figure-groups';
import { FigureList } from '../figures/figure-list';
import { headlineOf } from '../figures/figures.ts';
import { RejectedList } from '../runs/rejected-list';
import { RunTable } from '../runs/run-table';
import { StretchBar } from '../runs/stretch-bar';
import { StretchFigures } from '../runs/stretch-figures';
import { wholeSpanOf } from './clip-track.ts';
import { CursorProvider } from './cursor';
import { NoRuns } from './no-runs';
import { contains, hasTrack, type Ride, type RideRun, type Stretch, type Verdicts } from './ride.ts';
import { RideChart } from './ride-chart';
import { TrackMap } from './track-map';

interface RideViewProps {
  /** Keep it the same object between renders: the map fits itself to a new one. */
  ride: Ride;
  /** Above the map. */
  status?: ReactNode;
  /** Above the large figures: when, where and who. */
  caption: ReactNode;
  underHeadline?: ReactNode;
  underEffort?: ReactNode;
  /** Under the figures of the selected run. */
  runActions?: (run: RideRun) => ReactNode;
  /** Without these, runs can be looked at but not excluded or counted. */
  verdicts?: Verdicts;
  /** The end of the screen. */
  children?: ReactNode;
}

/** A whole screen that shows a ride. It fetches and changes nothing itself. */
export function RideView(props: RideViewProps) {
  const { ride, status, caption, underHeadline, underEffort, runActions, verdicts, children } = props;
  const scroll = useRef<ScrollViewInstance>(null);
  const mapTop = useRef(0);

  // A time outlives a new analysis, in which the stretch may have moved from one list to the other.
  const [selectedT, setSelectedT] = useState<number | null>(null);
  const selected =
    selectedT === null ? undefined : [...ride.runs, ...ride.rejected].find((span) => contains(span, selectedT));
  const charted = useMemo((): Span => selected ?? wholeSpanOf(ride.track), [selected, ride.track]);

  const underStatus = Boolean(status);
  const select = useCallback(
    ({ startT, endT }: Stretch) => {
      setSelectedT((startT + endT) / 2);
      scroll.current?.scrollTo({ y: underStatus ? mapTop.current : 0 });
    },
    [underStatus],
  );
  const lists = { selected, onSelect: select, verdicts };

  return (
    <CursorProvider>
      <Screen scrollRef={scroll} flush={!status && hasTrack(ride)}>
        {status && (
          <View onLayout={({ nativeEvent: { layout } }) => (mapTop.current = layout.y + layout.height + space.xl)}>
            {status}
          </View>
        )}
        <View style={styles.overview}>
          {hasTrack(ride) && <TrackMap ride={ride} selected={selected} charted={charted} />}
          {selected ? (
            <StretchBar runs={ride.runs} stretch={selected} onSelect={select} onClose={() => setSelectedT(null)} />
          ) : (
            <>
              {caption}
              {ride.runs.length === 0 && <NoRuns ride={ride} />}
              <FigureList values={ride.stats} names={headlineOf(ride.stats)} size="figure" />
              {underHeadline}
            </>
          )}
          {hasTrack(ride) && <RideChart ride={ride} span={charted} zoomed={selected !== undefined} />}
        </View>
        {selected && <StretchFigures stretch={selected} runActions={runActions} />}
        <RunTable runs={ride.runs} stats={ride.stats} {...lists} />
        {ride.rejected.length > 0 && <RejectedList rejected={ride.rejected} {...lists} />}
        <FigureGroups stats={ride.stats} underEffort={underEffort} />
        {children}
      </Screen>
    </CursorProvider>
  );
}

const styles = StyleSheet.create({ overview: { gap: space.md } });
