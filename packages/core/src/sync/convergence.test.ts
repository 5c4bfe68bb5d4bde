import fc from "fast-check";
import { operationsArbitrary } from "../../../../test/support/convergence/operations";
import { runSimulation } from "../../../../test/support/convergence/simulation";

const seed = Number(process.env.SYNC_SEED ?? 1);
const runCount = Number(process.env.SYNC_RUN_COUNT ?? 150);

it(
	"converges a host and two phones to one order with nothing lost, under any sequence of edits and faults",
	async () => {
		const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
			const { states, oracle } = await runSimulation(operations);
			const [host, firstPhone, secondPhone] = states;

			expect(firstPhone).toEqual(host);
			expect(secondPhone).toEqual(host);
			expect(oracle.listLostWrites(host.rows)).toEqual([]);
			expect(oracle.listUnrequestedDeletions(host.rows)).toEqual([]);
			expect(host.conversations.flatMap((messages) => oracle.listMisorderedMessages(messages))).toEqual([]);
		});

		await fc.assert(property, { seed, numRuns: runCount });
	},
	120_000 + 1_000 * runCount,
);
