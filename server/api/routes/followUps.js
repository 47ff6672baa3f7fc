import {
  dealChanges,
  dealsQuery,
  newDeal,
  newTask,
  taskChanges,
  tasksQuery,
} from '../../../rules/followUps.js';
import { addDeal, addTask, editDeal, editTask } from '../../services/followUps/followUps.js';
import { recordRoutes } from '../recordRoutes.js';
import { dealSchema, taskSchema } from '../responses/followUps.js';

export default function followUpRoutes(app, context) {
  recordRoutes(app, context, 'deals', {
    record: dealSchema,
    query: dealsQuery,
    body: newDeal,
    create: addDeal,
    changes: dealChanges,
    edit: editDeal,
  });

  recordRoutes(app, context, 'tasks', {
    record: taskSchema,
    query: tasksQuery,
    body: newTask,
    create: addTask,
    changes: taskChanges,
    edit: editTask,
  });
}
