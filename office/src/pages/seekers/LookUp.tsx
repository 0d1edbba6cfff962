import { typedCode } from '@job-scouting/contract/fields';
import type { SubmitEvent } from 'react';
import { Button } from '../../components/Button';
import { seekerAddress } from './SeekerParts';

function lookUp(event: SubmitEvent<HTMLFormElement>) {
  event.preventDefault();
  const { data: publicCode } = typedCode.safeParse(new FormData(event.currentTarget).get('code'));
  if (publicCode) location.hash = seekerAddress(publicCode);
}

export function LookUp({ code }: { code?: string }) {
  return (
    <form className="tools" role="search" onSubmit={lookUp}>
      <input
        name="code"
        type="search"
        aria-label="Public code"
        placeholder="Public code"
        defaultValue={code}
        maxLength={32}
        autoComplete="off"
        required
      />
      <Button type="submit" look={code ? 'plain' : 'main'} icon="search-outline">
        Look up
      </Button>
    </form>
  );
}
