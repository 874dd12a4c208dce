import '@ionic/react/css/core.css';
import '@ionic/react/css/structure.css';
import './theme.css';
import './layout.css';
import './controls.css';
