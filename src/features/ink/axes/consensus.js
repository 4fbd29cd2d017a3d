// Combines estimates { convergence, tolerance, error, voteCount } of one convergence. Each votes
// for any value within `tolerance`, and `error` is its typical error when it is right.
import { computeSum, findMaxBy } from '../statistics';

// A lone line has one vote. It may be data, so it needs a second estimate that agrees.
const MIN_VOTE_COUNT = 2;

function countVotes(estimates) {
  return computeSum(estimates.map(estimate => estimate.voteCount));
}

/** Returns the median convergence of `estimates`, weighted by their inverse variance. */
function combineEstimates(estimates) {
  const sorted = [...estimates].sort((first, second) => first.convergence - second.convergence);
  const weights = sorted.map(({ error }) => error ** -2);
  const halfWeight = computeSum(weights) / 2;
  return sorted.find((_, index) => computeSum(weights.slice(0, index + 1)) >= halfWeight)
    .convergence;
}

/** Returns the convergence that has the most votes, or null if it has too few. */
export function findConsensus(estimates) {
  const groups = estimates.map(({ convergence }) =>
    estimates.filter(other => Math.abs(other.convergence - convergence) <= other.tolerance),
  );
  const group = findMaxBy(groups, countVotes);
  return group && countVotes(group) >= MIN_VOTE_COUNT ? combineEstimates(group) : null;
}
