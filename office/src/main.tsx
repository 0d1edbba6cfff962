import './no-eval';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { App } from './App';
import { finishSignIn } from './session/sign-in';
import { store } from './store';
import './styles/theme.css';
import './styles/layout.css';
import './styles/parts.css';
import './styles/forms.css';
import './styles/table.css';
import './styles/records.css';

const signInProblem = await finishSignIn(store.dispatch);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <Provider store={store}>
      <App signInProblem={signInProblem} />
    </Provider>
  </StrictMode>,
);
