import type { ReactNode } from 'react';
import logo from '../logo.svg';

/** The single card that stands before the desk. */
export function Gate({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="gate">
      <div className="card">
        <img src={logo} alt="Job Scouting" />
        <h1>{title}</h1>
        {children}
      </div>
    </main>
  );
}
