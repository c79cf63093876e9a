package api

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	defaultPageSize = 30
	maxPageSize     = 100
	// A cursor is 8 bytes of epoch microseconds and 16 of UUID.
	cursorSize = 24
)

// Cursor is the sort key of a row in a newest-first list.
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// PageRequest holds the cursor and limit query parameters.
type PageRequest struct {
	after *Cursor
	limit int
}

// Page is the body of a list response.
type Page[T any] struct {
	Items      []T     `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

// ParsePageRequest validates the cursor and limit query parameters.
func ParsePageRequest(c *fiber.Ctx) (PageRequest, error) {
	limit, err := strconv.Atoi(c.Query("limit", strconv.Itoa(defaultPageSize)))
	if err != nil || limit < 1 || limit > maxPageSize {
		return PageRequest{}, NewInvalidError("limit", fmt.Sprintf("A page holds 1 to %d items.", maxPageSize))
	}
	request := PageRequest{limit: limit}
	if encoded := c.Query("cursor"); encoded != "" {
		cursor, isValid := decodeCursor(encoded)
		if !isValid {
			return PageRequest{}, NewInvalidError("cursor", "This list is out of date. Refresh it.")
		}
		request.after = &cursor
	}
	return request, nil
}

// BuildScope returns a GORM scope that selects the page by keyset, plus one row that shows
// whether another page follows. The column names must be constants.
func (r PageRequest) BuildScope(createdAtColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if r.after != nil {
			query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", createdAtColumn, idColumn), r.after.CreatedAt, r.after.ID)
		}
		return query.Order(createdAtColumn + " DESC").Order(idColumn + " DESC").Limit(r.limit + 1)
	}
}

// NewPage converts rows that were selected with BuildScope.
func NewPage[Row interface{ Cursor() Cursor }, Item any](request PageRequest, rows []Row, convert func(Row) Item) Page[Item] {
	page := Page[Item]{Items: make([]Item, 0, len(rows))}
	if len(rows) > request.limit {
		rows = rows[:request.limit]
		page.NextCursor = new(encodeCursor(rows[len(rows)-1].Cursor()))
	}
	for _, row := range rows {
		page.Items = append(page.Items, convert(row))
	}
	return page
}

func encodeCursor(cursor Cursor) string {
	data := binary.BigEndian.AppendUint64(nil, uint64(cursor.CreatedAt.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(data, cursor.ID[:]...))
}

func decodeCursor(encoded string) (Cursor, bool) {
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(data) != cursorSize {
		return Cursor{}, false
	}
	createdAt := time.UnixMicro(int64(binary.BigEndian.Uint64(data)))
	return Cursor{CreatedAt: createdAt, ID: uuid.UUID(data[8:])}, createdAt.Year() >= 1970 && createdAt.Year() <= 9999
}
