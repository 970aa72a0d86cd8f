import { Circle, Path, Rect } from "react-native-svg";

import { Positioned } from "#components/illustrations/shapes/Positioned";
import {
  BoatPair,
  Lighthouse,
  PaperBoat,
} from "#components/illustrations/shapes/seaShapes";
import { Cloud } from "#components/illustrations/shapes/skyShapes";
import { Stroke, WavyLine } from "#components/illustrations/shapes/Stroke";

// Each subject is drawn on a 160 × 160 canvas whose waterline is at y = 116.

function Notebook({ palette }) {
  return (
    <Positioned x={78} y={88} angle={-5}>
      <Rect
        x={-52}
        y={-27}
        width={104}
        height={64}
        rx={6}
        fill={palette.accent}
      />
      <Path
        d="M0-27q-22-12-47-6v64q25-6 47 4 22-10 47-4v-64q-25-6-47 6z"
        fill={palette.paper}
      />
      <Path d="M0-27q4-2 9-4v62l-9 4z" fill={palette.ink} opacity={0.1} />
      <WavyLine x={-38} y={-16} segmentCount={4} color={palette.ink} />
      <WavyLine x={-38} y={-4} segmentCount={4} color={palette.ink} />
      <WavyLine x={-38} y={8} segmentCount={2} color={palette.ink} />
      <Path d="M26-35h11v28l-5.5-5-5.5 5z" fill={palette.accent} />
    </Positioned>
  );
}

function Chart({ palette }) {
  return (
    <Positioned x={76} y={88} angle={-4}>
      <Rect
        x={-46}
        y={-36}
        width={92}
        height={76}
        rx={10}
        fill={palette.paper}
      />
      <Stroke
        d="M-34-18h68M-34 0h68M-34 18h68"
        color={palette.paperShade}
        width={1.5}
      />
      <Stroke
        d="M-32 12c10 0 11-20 21-20s11 13 20 13S20-20 31-20"
        color={palette.ink}
        width={3}
      />
      <Circle cx={-32} cy={12} r={4} fill={palette.ink} />
      <Circle
        cx={31}
        cy={-20}
        r={5.5}
        fill={palette.sun}
        stroke={palette.ink}
        strokeWidth={2.5}
      />
    </Positioned>
  );
}

function Books({ palette }) {
  return (
    <>
      <Rect x={36} y={58} width={22} height={74} rx={4} fill={palette.accent} />
      <Stroke d="M42 70h10M42 77h10" color={palette.paper} />
      <Rect x={61} y={44} width={26} height={88} rx={4} fill={palette.paper} />
      <WavyLine x={67} y={60} segmentCount={2} color={palette.ink} />
      <WavyLine x={67} y={69} segmentCount={2} color={palette.ink} />
      <Positioned x={107} y={132} angle={-15}>
        <Rect y={-70} width={22} height={74} rx={4} fill={palette.paper} />
        <Rect y={-58} width={22} height={12} fill={palette.ink} />
      </Positioned>
    </>
  );
}

function Checklist({ palette }) {
  return (
    <Positioned x={76} y={84} angle={-6}>
      <Rect
        x={-36}
        y={-44}
        width={72}
        height={92}
        rx={10}
        fill={palette.paper}
      />
      <Rect
        x={-14}
        y={-49}
        width={28}
        height={11}
        rx={5}
        fill={palette.accent}
      />
      <Circle cx={-19} cy={-21} r={7.5} fill={palette.ink} />
      <Stroke d="m-22.2-21 2.4 2.5 4-4.8" color={palette.paper} width={2} />
      <Circle
        cx={-19}
        cy={-1}
        r={6.5}
        fill="none"
        stroke={palette.ink}
        strokeWidth={2}
      />
      <Circle
        cx={-19}
        cy={19}
        r={6.5}
        fill="none"
        stroke={palette.ink}
        strokeWidth={2}
      />
      <WavyLine x={-3} y={-21} segmentCount={4} color={palette.ink} />
      <WavyLine
        x={-3}
        y={-1}
        segmentCount={3}
        color={palette.ink}
        opacity={0.4}
      />
      <WavyLine
        x={-3}
        y={19}
        segmentCount={4}
        color={palette.ink}
        opacity={0.4}
      />
    </Positioned>
  );
}

function SpeechBubbles({ palette }) {
  return (
    <>
      <Path
        d="M40 38h44a14 14 0 0 1 14 14v12a14 14 0 0 1-14 14H50L37 89V77.7A14 14 0 0 1 26 64V52a14 14 0 0 1 14-14z"
        fill={palette.paper}
      />
      <WavyLine x={41} y={52} segmentCount={6} color={palette.ink} />
      <WavyLine x={41} y={64} segmentCount={4} color={palette.ink} />
      <Path
        d="M90 70h30a13 13 0 0 1 13 13v5a13 13 0 0 1-9 12.4V110l-11-9H90a13 13 0 0 1-13-13v-5a13 13 0 0 1 13-13z"
        fill={palette.accent}
      />
      <WavyLine x={91} y={86} segmentCount={4} color={palette.paper} />
    </>
  );
}

function Calendar({ palette }) {
  return (
    <Positioned x={76} y={88} angle={-5}>
      <Rect
        x={-40}
        y={-38}
        width={80}
        height={82}
        rx={10}
        fill={palette.paper}
      />
      <Path
        d="M-40-18v-11a10 10 0 0 1 10-10h60a10 10 0 0 1 10 10v11z"
        fill={palette.accent}
      />
      <Stroke d="M-20-45v12M20-45v12" color={palette.paper} width={5} />
      <Stroke
        d="M-26-3h4M-10-3h4M6-3h4M22-3h4M-26 14h4M-10 14h4M22 14h4"
        color={palette.ink}
        width={5}
        opacity={0.25}
      />
      <Circle cx={8} cy={14} r={7} fill={palette.ink} />
    </Positioned>
  );
}

function Magnifier({ palette }) {
  return (
    <>
      <Stroke d="m92 96 26 30" color={palette.accent} width={11} />
      <Circle
        cx={72}
        cy={72}
        r={29}
        fill={palette.paper}
        stroke={palette.accent}
        strokeWidth={7}
      />
      <WavyLine x={58} y={67} segmentCount={4} color={palette.ink} />
      <WavyLine x={58} y={78} segmentCount={3} color={palette.ink} />
    </>
  );
}

function CloudAndBoat({ palette }) {
  return (
    <>
      <Cloud palette={palette} x={90} y={68} scale={1.35} opacity={1} />
      <PaperBoat palette={palette} x={70} y={117} scale={0.85} angle={-4} />
    </>
  );
}

/** The subject component of each scene name. */
export const sceneSubjects = {
  journal: Notebook,
  insights: Chart,
  library: Books,
  tasks: Checklist,
  chat: SpeechBubbles,
  sessions: Calendar,
  people: ({ palette }) => (
    <BoatPair palette={palette} x={81} y={117} scale={1.1} />
  ),
  search: Magnifier,
  offline: CloudAndBoat,
  error: ({ palette }) => (
    <Lighthouse palette={palette} x={72} y={114} scale={1.15} />
  ),
};
