import {
  dealChanges,
  dealsQuery,
  newDeal,
  newTask,
  taskChanges,
  tasksQuery,
} from '../../../rules/followUps.js';
import { addDeal, addTask, editDeal, editTask } from '../../services/followUps.js';
import { recordRoutes } from '../recordRoutes.js';

export default function followUpRoutes(app, context) {
  recordRoutes(app, context, 'deals', {
    query: dealsQuery,
    body: newDeal,
    create: addDeal,
    changes: dealChanges,
    edit: editDeal,
  });

  recordRoutes(app, context, 'tasks', {
    query: tasksQuery,
    body: newTask,
    create: addTask,
    changes: taskChanges,
    edit: editTask,
  });
}
