import { type ComponentType, useEffect } from 'react';
import { useAddress } from './address';
import { Icon, type IconName } from './components/Icon';
import { SignOutButton } from './components/SignOutButton';
import { Toast } from './components/Toast';
import { DialogHost } from './dialogs/DialogHost';
import logo from './logo.svg';
import { Companies } from './pages/companies/Companies';
import { Company } from './pages/companies/Company';
import { Deletions } from './pages/deletions/Deletions';
import { Log } from './pages/log/Log';
import { Overview } from './pages/overview/Overview';
import { QrCodes } from './pages/qr-codes/QrCodes';
import { Reports } from './pages/reports/Reports';
import { Seeker } from './pages/seekers/Seeker';
import { Seekers } from './pages/seekers/Seekers';

interface Entry {
  hash: string;
  title: string;
  icon: IconName;
  Page: ComponentType;
  /** At `HASH/ID`. */
  Detail?: ComponentType<{ id: string }>;
}

const OVERVIEW: Entry = { hash: '#overview', title: 'Overview', icon: 'stats-chart-outline', Page: Overview };
const PAGES: Entry[] = [
  OVERVIEW,
  { hash: '#reports', title: 'Reports', icon: 'flag-outline', Page: Reports },
  { hash: '#companies', title: 'Companies', icon: 'business-outline', Page: Companies, Detail: Company },
  { hash: '#seekers', title: 'Seekers', icon: 'person-outline', Page: Seekers, Detail: Seeker },
  { hash: '#qr-codes', title: 'QR codes', icon: 'qr-code-outline', Page: QrCodes },
  { hash: '#deletions', title: 'Deletions', icon: 'trash-outline', Page: Deletions },
  { hash: '#log', title: 'Log', icon: 'receipt-outline', Page: Log },
];

/** The navy side bar, and the page that the address names. */
export function Layout() {
  const { hash, id } = useAddress();
  const current = PAGES.find((page) => page.hash === hash) ?? OVERVIEW;

  useEffect(() => {
    document.title = `${current.title} · Job Scouting back office`;
    scrollTo(0, 0);
  }, [current, id]);

  return (
    <div className="layout">
      <header className="side-bar">
        <p className="brand">
          <img src={logo} alt="" />
          <span>
            Job Scouting <small>Back office</small>
          </span>
        </p>
        <nav>
          {PAGES.map((page) => (
            <a key={page.hash} href={page.hash} aria-current={page === current ? 'page' : undefined}>
              <Icon name={page.icon} /> {page.title}
            </a>
          ))}
        </nav>
        <SignOutButton />
      </header>
      <main>
        {id && current.Detail ? <current.Detail key={id} id={id} /> : <current.Page />}
        <DialogHost />
      </main>
      <Toast />
    </div>
  );
}
