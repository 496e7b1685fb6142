import { isComplete, type Draft } from './draft';
import { nextDrafts } from './moves';
import { outlookOf, type Outlook } from './outlook';
import { situationOf } from './situation';

/** All that grows from one first draft. Each gets an equal share of the search. */
interface Branch {
  /** Drafts to come back to, by how many moves they have had. The best guess is last. */
  queues: Outlook[][];
  /** The lowest score with which each situation has been reached. */
  reached: Map<string, number>;
}

function enqueue(queue: Outlook[], outlook: Outlook) {
  let low = 0;
  let high = queue.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (queue[middle]!.guess > outlook.guess) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  queue.splice(low, 0, outlook);
}

/**
 * Cyclic best-first branch and bound. A sweep extends the most promising draft
 * of no moves, then of one move, and so on, so it tends to end in a whole plan.
 * Later sweeps try the runners-up at every depth, early choices included, so
 * the search can stop at any time with a good answer.
 */
export class Search {
  best: Draft | null = null;
  /** One for each draft considered. */
  private steps = 0;
  private readonly branches: Branch[];

  constructor(firstDrafts: Draft[]) {
    this.branches = firstDrafts.map(draft => {
      const branch = { queues: [], reached: new Map() };
      this.consider(branch, 0, draft);
      return branch;
    });
  }

  /** Stops at the first plan that works. */
  findAny(maxSteps: number) {
    return this.sweepUntil(() => this.best !== null || this.steps >= maxSteps);
  }

  /** Stops when no draft has a hope of beating the best plan, or the steps run out. */
  findCheapest(maxSteps: number) {
    return this.sweepUntil(() => this.steps >= maxSteps);
  }

  private get toBeat() {
    return this.best?.score ?? Infinity;
  }

  private sweepUntil(isEnough: () => boolean) {
    do {
      const branch = this.branches.shift();
      if (branch?.queues.some(queue => queue.length > 0)) {
        this.sweep(branch);
        this.branches.push(branch);
      }
    } while (this.branches.length > 0 && !isEnough());
    return this.best;
  }

  private sweep(branch: Branch) {
    for (let depth = 0; depth < branch.queues.length; depth++) {
      const queue = branch.queues[depth]!;
      // Passing over dead ends is what makes the very first sweep end in a plan.
      let moves: Draft[] = [];
      while (moves.length === 0 && queue.length > 0) {
        const { draft, hope } = queue.pop()!;
        moves = hope < this.toBeat ? nextDrafts(draft) : [];
      }
      moves.forEach(draft => this.consider(branch, depth + 1, draft));
    }
  }

  private consider({ queues, reached }: Branch, depth: number, draft: Draft) {
    this.steps++;
    const { toBeat } = this;
    if (draft.score >= toBeat) {
      return;
    }
    if (isComplete(draft)) {
      this.best = draft;
      return;
    }
    const situation = situationOf(draft);
    if (draft.score >= (reached.get(situation) ?? Infinity)) {
      return;
    }
    reached.set(situation, draft.score);
    const outlook = outlookOf(draft, toBeat);
    if (outlook) {
      enqueue((queues[depth] ??= []), outlook);
    }
  }
}
