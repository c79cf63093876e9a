package apitest

import (
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tornante.app/server/internal/account"
	"tornante.app/server/internal/session"
)

// Password is the password of every account that CreateRider or SignUp creates.
const Password = "correct horse battery"

var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// CreateRider inserts an account and returns its signed-in client. It bypasses POST /auth/signup,
// because the race detector makes even bcrypt's minimum cost slow.
func (s *Server) CreateRider(handle string) Client {
	passwordHash, err := hashPassword()
	require.NoError(s.t, err)
	created := account.Account{ID: uuid.New(), Handle: handle, PasswordHash: string(passwordHash)}
	require.NoError(s.t, s.DB.Create(&created).Error)
	client := s.NewClient()
	client.ID, client.Handle = created.ID.String(), handle
	client.Token, err = session.NewManager(s.DB, Secret).CreateToken(s.DB, created.ID)
	require.NoError(s.t, err)
	return client
}

// SignUp creates an account through the API and returns its signed-in client.
func (s *Server) SignUp(handle string) Client {
	return s.newSessionClient(s.NewClient().Post("/auth/signup", Object{"handle": handle, "password": Password}).RequireStatus(201))
}

// SignIn returns a client with another session of an existing account.
func (s *Server) SignIn(handle string) Client {
	return s.newSessionClient(s.NewClient().SendSignIn(handle, Password).RequireStatus(200))
}

// CreateOwnerAndFriend creates the accounts "owner" and "friend" and returns their friendship's id too.
func (s *Server) CreateOwnerAndFriend() (owner, friend Client, friendshipID string) {
	owner, friend = s.CreateRider("owner"), s.CreateRider("friend")
	return owner, friend, owner.CreateFriendship(friend)
}

func (s *Server) newSessionClient(response Response) Client {
	client := s.NewClient()
	client.ID, client.Handle, client.Token = response.Get("account.id").Str, response.Get("account.handle").Str, response.Get("token").Str
	return client
}

// SendSignIn sends one sign-in attempt.
func (c Client) SendSignIn(handle, password string) Response {
	return c.Post("/auth/signin", Object{"handle": handle, "password": password})
}

// SendFriendRequest sends a friend request to recipient.
func (c Client) SendFriendRequest(recipient Client) Response {
	return c.Post("/friendships", Object{"toUserId": recipient.ID})
}

// CreateFriendRequest returns the id of a new pending request.
func (c Client) CreateFriendRequest(recipient Client) string {
	return c.SendFriendRequest(recipient).RequireStatus(201).Get("id").Str
}

// AnswerFriendRequest sends "accepted" or "declined".
func (c Client) AnswerFriendRequest(id, state string) Response {
	return c.Send(http.MethodPatch, "/friendships/"+id, Object{"state": state})
}

// CreateFriendship returns the id of a new accepted friendship.
func (c Client) CreateFriendship(other Client) string {
	id := c.CreateFriendRequest(other)
	other.AnswerFriendRequest(id, "accepted").RequireStatus(200)
	return id
}

// ShareRide returns the id of a new share.
func (c Client) ShareRide(recipients ...Client) string {
	return c.Post("/shared-rides", BuildUpload(recipients...)).RequireStatus(201).Get("id").Str
}

// CollectPages follows nextCursor from path, which must have a query, and returns the ids.
func (c Client) CollectPages(path string) []string {
	page := c.Get(path).RequireStatus(200)
	ids := page.GetStrings("items.#.id")
	for page.Get("nextCursor").Str != "" {
		page = c.Get(path + "&cursor=" + page.Get("nextCursor").Str).RequireStatus(200)
		ids = append(ids, page.GetStrings("items.#.id")...)
	}
	return ids
}

// BuildUpload returns a valid body for POST /shared-rides, with three points and one corner.
func BuildUpload(recipients ...Client) Object {
	recipientIDs := []string{}
	for _, recipient := range recipients {
		recipientIDs = append(recipientIDs, recipient.ID)
	}
	return Object{
		"id":           uuid.NewString(),
		"recipientIds": recipientIDs,
		"summary": Object{
			"name": "Stelvio <b>'; --", "startedAt": 1_750_000_000_000, "endedAt": 1_750_000_002_000,
			"distanceM": 41.5, "durationS": 2, "maxSpeedMps": 22.5, "maxLeanLeftDeg": 31.5, "maxLeanRightDeg": 0,
			"maxLeanLeftAt": Object{"lat": 46.52861, "lon": 10.45306}, "maxLeanRightAt": nil, "firmMount": false, "accuracyScore": 88,
		},
		"track": []Object{{
			"polyline": "yrnzGcry~@g@g@g@g@", "timestampMs": []any{0, 1000, 2000},
			"leanDeg": []any{0, -31.5, -12}, "speedMps": []any{22.5, 19, 20.5},
		}},
		"corners": []Object{{
			"direction": "left", "startT": 300, "turnInT": 200, "apexT": 1000, "throttleOnT": nil, "endT": 2000,
			"maxLeanDeg": 31.5, "entrySpeed": 22, "apexSpeed": 19, "exitSpeed": 20.5,
		}},
	}
}
