import type { ReactNode } from 'react';

export function Heading({ title, about, children }: { title: string; about: string; children?: ReactNode }) {
  return (
    <div className="heading">
      <div>
        <h1>{title}</h1>
        <p>{about}</p>
      </div>
      {children}
    </div>
  );
}
