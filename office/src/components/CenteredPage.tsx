import type { ReactNode } from 'react';
import logo from '../logo.svg';

/** A page of one card, for sign-in and its refusals. */
export function CenteredPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="centered-page">
      <div className="card">
        <img src={logo} alt="Job Scouting" />
        <h1>{title}</h1>
        {children}
      </div>
    </main>
  );
}
