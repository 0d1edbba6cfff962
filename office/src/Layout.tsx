import { useEffect, useSyncExternalStore } from 'react';
import { Icon } from './components/Icon';
import { SignOutButton } from './components/SignOutButton';
import { Toast } from './components/Toast';
import logo from './logo.svg';
import { Companies } from './pages/Companies';
import { Deletions } from './pages/Deletions';
import { QrCodes } from './pages/QrCodes';
import { Reports } from './pages/Reports';

const PAGES = [
  { hash: '#companies', title: 'Companies', icon: 'business-outline', Page: Companies },
  { hash: '#qr-codes', title: 'QR codes', icon: 'qr-code-outline', Page: QrCodes },
  { hash: '#deletions', title: 'Deletions', icon: 'trash-outline', Page: Deletions },
  { hash: '#reports', title: 'Reports', icon: 'flag-outline', Page: Reports },
] as const;

function onHashChange(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** The navy side bar, and the page that the address names. */
export function Layout() {
  const hash = useSyncExternalStore(onHashChange, () => location.hash);
  const current = PAGES.find((page) => page.hash === hash) ?? PAGES[0];

  useEffect(() => {
    document.title = `${current.title} · Job Scouting back office`;
  }, [current]);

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
        <current.Page />
      </main>
      <Toast />
    </div>
  );
}
