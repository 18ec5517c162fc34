package pack

import "sync"

// Derived holds a value computed from the current pack, such as an index. It is safe for concurrent use.
type Derived[T any] struct {
	store *Store
	load  func(*Pack) (T, error)

	mutex  sync.Mutex
	source *Pack
	value  T
}

// NewDerived returns a Derived that calls load on first use, and again after each replacement of the pack.
func NewDerived[T any](store *Store, load func(*Pack) (T, error)) *Derived[T] {
	return &Derived[T]{store: store, load: load}
}

// Get returns the value for the current pack.
func (d *Derived[T]) Get() (value T, err error) {
	current, err := d.store.GetCurrent()
	if err != nil {
		return value, err
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.source != current {
		if value, err = d.load(current); err != nil {
			return value, err
		}
		d.source, d.value = current, value
	}
	return d.value, nil
}
