import { batchedWhileBusy } from './batched';
import { transact, type Context, type Transaction } from './context';
import { perDatabase } from './database/queries';
import { isDatabaseDown, only } from './errors';

/** With more in one, this process and the database would take turns to idle. */
const SHARING = { most: 5, longestWait: 5 };

/**
 * Calls that arrive at the same time share a transaction. `apply` gives an output for each input, in order. If it
 * fails for several, each is run again alone, so it should fail rather than let all wait for one's row.
 */
export function sharingTransactions<Input, Output extends object>(
  apply: (tx: Transaction, inputs: Input[]) => Promise<Output[]>,
) {
  async function applyTogether(calls: { context: Context; input: Input }[]) {
    try {
      const inputs = calls.map(({ input }) => input);
      const outputs = await transact(only(calls).context, (tx) => apply(tx, inputs));
      return new Map(calls.map((call, at) => [call, outputs[at]]));
    } catch (error) {
      if (calls.length === 1 || isDatabaseDown(error)) throw error;
      return undefined;
    }
  }

  const batchOf = perDatabase(() => batchedWhileBusy(SHARING, applyTogether));

  return async (context: Context, input: Input): Promise<Output> => {
    const call = { context, input };
    const shared = await batchOf(context.db)(call);
    return shared?.get(call) ?? only(await transact(context, (tx) => apply(tx, [input])));
  };
}
