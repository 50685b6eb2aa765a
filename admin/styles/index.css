/* Every variable is set by theme.ts, from the app's tokens. */
@import './base.css';
@import './layout.css';
@import './shell.css';
@import './controls.css';
