import { castFiveVotes } from './actions';
import { useAction } from './useAction';

export function VoteSection() {
  const { isRunning, runAction, statusLine } = useAction();
  return (
    <section>
      <h2>Cast five votes on my latest spotting</h2>
      <div className="buttons">
        <button disabled={isRunning} onClick={() => runAction(() => castFiveVotes('agree'))}>
          All agree
        </button>
        <button disabled={isRunning} onClick={() => runAction(() => castFiveVotes('disagree'))}>
          All disagree
        </button>
      </div>
      {statusLine}
    </section>
  );
}
