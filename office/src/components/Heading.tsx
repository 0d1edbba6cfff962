import type { ReactNode } from 'react';

interface Props {
  title: string;
  status?: ReactNode;
  about: string;
  /** The page's buttons. */
  children?: ReactNode;
}

export function Heading({ title, status, about, children }: Props) {
  return (
    <div className="heading">
      <div>
        <div className="titled">
          <h1>{title}</h1>
          {status}
        </div>
        <p>{about}</p>
      </div>
      {children && <div className="actions">{children}</div>}
    </div>
  );
}
