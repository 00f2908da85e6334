import type { DisplayContext, Field } from '@form-approval/core';
import type { ComponentType } from 'react';

import type { FieldProps } from '@/components/ui/field-frame';
import type { FileInfo } from '@/lib/files/file-info';

import type { Address } from './form-store';

export interface EditorProps {
  field: Field;
  address: Address;
  /** As typed, so of any shape. */
  value: unknown;
  /** The label, the required mark, the help and the error. */
  frame: FieldProps;
  onChange: (value: unknown) => void;
  /** The user has finished with the field, so its error may show. */
  onDone: () => void;
}

/** What turns a record's ids and amounts into words and pictures. */
export interface ValueContext extends DisplayContext {
  files: Record<string, FileInfo>;
}

export interface ValueProps {
  field: Field;
  /** Never blank. */
  value: unknown;
  context: ValueContext;
}

/** What the app needs to know about one field type. */
export interface FieldParts {
  Editor: ComponentType<EditorProps>;
  /** The read-only view, for a type that a line of text does not do justice to. */
  Value?: ComponentType<ValueProps>;
}
