import type { Draft, OvenDraft } from './draft';
import type { Tray } from './trays';

// One character for each number is much quicker to build than a joined list.
const pack = (numbers: number[]) => String.fromCharCode.apply(null, numbers);

const BREAK = 0xffff;

const trayCode = ({ index, onlyOven }: Tray) => index * 3 + (onlyOven ?? 2);

function ovenCode({
  oven,
  tempC,
  justSet,
  emptyMin,
  shelves,
  meatTemps,
  openTurnUp,
}: OvenDraft) {
  const code =
    pack([BREAK, oven.index, tempC, justSet ? 1 : 0, emptyMin]) +
    pack(shelves) +
    pack(meatTemps);
  return openTurnUp
    ? openTurnUp.riders.reduce(
        (codes, { tray, endMin }) => codes + pack([tray.index, endMin]),
        code + pack([BREAK, openTurnUp.fromC]),
      )
    : code;
}

/** Equal for two drafts of one branch that can be finished in just the same ways. */
export const situationOf = ({ remaining, ovens }: Draft) =>
  ovens.reduce(
    (codes, at) => codes + ovenCode(at),
    pack(remaining.map(trayCode)),
  );
