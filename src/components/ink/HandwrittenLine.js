import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { Circle, G, Path, Text } from 'react-native-svg';
import { clamp } from '../../ink/geometry';
import { getSystemTextRuns, traceLine } from '../../ink/handwriting';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedGroup = Animated.createAnimatedComponent(G);
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The glow around the pen's tip and its wet core; radii are in stroke widths. */
const PEN_TIP_DISCS = [
  { radiusRatio: 4.6, opacity: 0.16 },
  { radiusRatio: 1.2, opacity: 1 },
];

/** Draws `children`, which are in font units, at their position on the page. */
function FontSpace({ layout, children }) {
  const { x, y, scale, strokeWidth } = layout;
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeWidth={strokeWidth / scale}
    >
      {children}
    </G>
  );
}

function SystemText({ run, color }) {
  return (
    <Text
      x={run.x}
      y={run.y}
      fontSize={run.fontSize}
      fill={color}
      stroke="none"
    >
      {run.text}
    </Text>
  );
}

/** System text has no strokes to follow, so it fades in. */
function FadingSystemText({ run, color, revealedCount }) {
  const animatedProps = useAnimatedProps(() => ({
    opacity: clamp((revealedCount.value - run.index) / run.text.length, 0, 1),
  }));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <SystemText run={run} color={color} />
    </AnimatedGroup>
  );
}

function PenTipDisc({ trace, radius, color, opacity }) {
  const animatedProps = useAnimatedProps(() => {
    const { tip } = trace.value;
    return tip ? { cx: tip.x, cy: tip.y, r: radius } : { cx: 0, cy: 0, r: 0 };
  });
  return (
    <AnimatedCircle
      animatedProps={animatedProps}
      fill={color}
      fillOpacity={opacity}
      stroke="none"
    />
  );
}

function getLineRuns(layout, line) {
  return getSystemTextRuns({ ...layout, lines: [line] });
}

export function StaticLine({ layout, line, color }) {
  return (
    <>
      <FontSpace layout={layout}>
        <Path d={line.pathData} />
      </FontSpace>
      {getLineRuns(layout, line).map(run => (
        <SystemText key={run.index} run={run} color={color} />
      ))}
    </>
  );
}

/** Draws `line` up to the shared value `revealedCount`, from the UI thread. */
export function AnimatedLine({ layout, line, color, revealedCount }) {
  const trace = useDerivedValue(() => traceLine(line, revealedCount.value));
  const pathProps = useAnimatedProps(() => ({ d: trace.value.pathData }));
  return (
    <>
      <FontSpace layout={layout}>
        <AnimatedPath animatedProps={pathProps} />
        {PEN_TIP_DISCS.map(({ radiusRatio, opacity }) => (
          <PenTipDisc
            key={radiusRatio}
            trace={trace}
            radius={(radiusRatio * layout.strokeWidth) / layout.scale}
            color={color}
            opacity={opacity}
          />
        ))}
      </FontSpace>
      {getLineRuns(layout, line).map(run => (
        <FadingSystemText
          key={run.index}
          run={run}
          color={color}
          revealedCount={revealedCount}
        />
      ))}
    </>
  );
}
