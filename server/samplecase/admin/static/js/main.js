// Each module attaches its behavior to data attributes that the macros render.
import './controls.js';
import './dialogs.js';
import './forms.js';
import './lists.js';
import './pickers.js';
import './uploaders.js';
